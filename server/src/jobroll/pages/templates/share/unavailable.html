{% extends "message.html" %}
{% from "share/icons.html" import render_icon %}

{% block title %}{{ t("share.unavailableHeading") }}{% endblock %}

{% block icon %}{{ render_icon("broken-link") }}{% endblock %}

{% block content %}
  <h1>{{ t("share.unavailableHeading") }}</h1>
  <p>{{ t("share.unavailableBody") }}</p>
{% endblock %}
