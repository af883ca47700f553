{% extends "base.html" %}
{% from "components.html" import render_paragraph %}

{% block heading %}{{ t("signIn.refusedTitle") }}{% endblock %}

{% block content %}
  {{ render_paragraph(t("signIn.refusedBody", email=email)) }}
{% endblock %}

{% block footer %}{{ t("signIn.notRequested") }}{% endblock %}
