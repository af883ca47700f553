{% from "share/icons.html" import render_icon %}

<div class="message empty-state">
  {% if location.tag %}
    <div class="message-icon">{{ render_icon("image") }}</div>
    <h2>{{ t("share.emptyFilterHeading", tag=t("share." ~ location.tag)) }}</h2>
    <a class="button" href="{{ location.build_filter_url(none) }}">{{ t("share.showAll") }}</a>
  {% elif summary.photo_count %}
    <div class="message-icon">{{ render_icon("folder") }}</div>
    <h2>{{ t("share.onlySubfoldersHeading") }}</h2>
    <p>{{ t("share.onlySubfoldersBody") }}</p>
  {% else %}
    <div class="message-icon">{{ render_icon("image") }}</div>
    <h2>{{ t("share.emptyHeading") }}</h2>
    <p>{{ t("share.emptyBody") }}</p>
  {% endif %}
</div>
