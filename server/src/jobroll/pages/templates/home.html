{% extends "message.html" %}

{% block title %}Jobroll{% endblock %}

{% block content %}
  <h1>{{ t("home.heading") }}</h1>
  <p>{{ t("home.body") }}</p>
  <p class="message-address">{{ public_url }}</p>
  <p class="message-hint">{{ t("home.hint") }}</p>
{% endblock %}
