{% extends "message.html" %}

{% block title %}{{ t("signIn.title") }}{% endblock %}

{% block head %}<script type="module" src="/static/open-sign-in.js" blocking="render"></script>{% endblock %}

{% block content %}
  <div id="with-token" hidden>
    <h1>{{ t("signIn.pageHeading") }}</h1>
    <p>{{ t("signIn.pageBody") }}</p>
    <a id="app-link" class="button" href="jobroll://sign-in">{{ t("common.openApp") }}</a>
    <p class="message-hint">{{ t("signIn.pageHint") }}</p>
  </div>
  <div id="without-token">
    <h1>{{ t("signIn.useCodeHeading") }}</h1>
    <p>{{ t("signIn.useCodeBody") }}</p>
  </div>
{% endblock %}
