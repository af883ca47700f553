{% extends "base.html" %}
{% from "components.html" import render_caption, render_inset, render_paragraph %}

{% block heading %}{{ t("invite.heading", folder_name=folder_name) }}{% endblock %}

{% block content %}
  {{ render_paragraph(t("invite.body", owner_name=owner_name)) }}
  {% call render_inset() %}
    <ol style="margin: 0; padding-left: 22px; font-size: 16px; line-height: 23px;">
      <li>{{ t("invite.stepOpen") }}</li>
      <li style="margin-top: 10px;">{{ t("invite.stepSignIn", email=email, host=public_host) }}</li>
      <li style="margin-top: 10px;">{{ t("invite.stepAccept") }}</li>
    </ol>
  {% endcall %}
  {{ render_caption(t("invite.noApp", owner_email=owner_email)) }}
{% endblock %}

{% block footer %}{{ t("invite.notExpected") }}{% endblock %}
