{% extends "base.html" %}
{% from "components.html" import render_button, render_caption, render_inset, render_paragraph %}

{% block heading %}{{ t("signIn.title") }}{% endblock %}

{% block content %}
  {{ render_paragraph(t("signIn.linkInstruction")) }}
  {{ render_button(t("signIn.button"), link) }}
  {{ render_paragraph(t("signIn.codeInstruction")) }}
  {% call render_inset() %}
    <div style="font-family: 'Geist Mono', ui-monospace, Menlo, Consolas, monospace; font-size: 26px; font-weight: 600; letter-spacing: 3px; text-align: center;">{{ code }}</div>
  {% endcall %}
  {{ render_caption(t("signIn.expiry", minutes=lifetime_minutes)) }}
{% endblock %}

{% block footer %}{{ t("signIn.notRequested") }}{% endblock %}
