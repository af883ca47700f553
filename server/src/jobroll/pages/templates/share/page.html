{% extends "base.html" %}
{% from "share/icons.html" import render_icon %}

{% block title %}{{ folder_name }} · {{ business_name or "Jobroll" }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="/static/share.css">
  <link rel="stylesheet" href="/static/share-grid.css">
  <link rel="stylesheet" href="/static/lightbox.css">
  <script type="module" src="/static/lightbox.js"></script>
{% endblock %}

{% block body %}
  <div class="share-page" {{ "inert" if lightbox else "" }}>
    <header class="share-header">
      <div class="brand">
        {% if has_logo %}
          <img class="business-logo" src="{{ location.root_url }}/logo" alt="{{ t('share.logo') }}">
          {{ business_name }}
        {% else %}
          <img src="/static/logo.svg" alt="" width="36" height="36">
          {{ business_name or "Jobroll" }}
        {% endif %}
      </div>
      {% if expires_at %}
        <p class="caption">{{ t("share.expiry", date=formatter.format_date(expires_at)) }}</p>
      {% endif %}
    </header>

    <main>
      {% if summary.ancestors %}
        <nav class="breadcrumb" aria-label="{{ t('share.breadcrumb') }}">
          {% for ancestor in summary.ancestors %}
            <a href="{{ location.root_url if loop.first else location.build_folder_url(ancestor.id) }}">{{ ancestor.name }}</a>
            {{ render_icon("chevron-right") }}
          {% endfor %}
        </nav>
      {% endif %}

      <div class="title-row">
        <div>
          <h1>{{ folder_name }}</h1>
          {% if summary.date_range %}
            <p class="subtitle">
              {{ t("share.photoCount", count=summary.photo_count, number=formatter.format_count(summary.photo_count)) }}
              · {{ formatter.format_date_range(*summary.date_range) }}
            </p>
          {% endif %}
        </div>
        {% if summary.photo_count %}
          <a class="button" href="{{ location.build_archive_url() }}">
            {{ render_icon("download") }}
            {{ t("share.downloadAll") }} · {{ formatter.format_bytes(summary.photo_bytes) }}
          </a>
        {% endif %}
      </div>

      <div class="toolbar">
        {% if grid.photos or location.tag %}
          <nav class="filter" aria-label="{{ t('share.filter') }}">
            {% for tag in [none, "before", "after"] %}
              <a href="{{ location.build_filter_url(tag) }}" aria-current="{{ 'page' if tag == location.tag else 'false' }}">{{ t("share." ~ (tag or "all")) }}</a>
            {% endfor %}
          </nav>
        {% endif %}
        {% if summary.subfolders %}
          <nav class="subfolders" aria-label="{{ t('share.subfolders') }}">
            {% for subfolder in summary.subfolders %}
              <a class="card-link" href="{{ location.build_folder_url(subfolder.id) }}">
                {{ render_icon("folder") }}
                <span><bdi>{{ subfolder.name }}</bdi>&nbsp;·&nbsp;{{ formatter.format_count(subfolder.photo_count) }}</span>
              </a>
            {% endfor %}
          </nav>
        {% endif %}
      </div>

      {% include "share/grid.html" if grid.photos else "share/empty.html" %}
    </main>

    <footer class="share-footer caption">{{ t("share.footer") }}</footer>
  </div>

  {% if lightbox %}
    {% include "share/lightbox.html" %}
  {% endif %}
{% endblock %}
