{# A centred icon above `content`: a heading, a sentence and at most one button. #}
{% extends "base.html" %}

{% block body %}
  <div class="message-page">
    <main class="message">
      <div class="message-icon">{% block icon %}<img src="/static/logo.svg" alt="">{% endblock %}</div>
      {% block content %}{% endblock %}
    </main>
    <footer class="brand"><img src="/static/logo.svg" alt="" width="24" height="24">Jobroll</footer>
  </div>
{% endblock %}
