{% from "share/icons.html" import render_icon %}
{% from "share/markup.html" import render_shapes, render_view_box %}

<ul class="grid" aria-label="{{ t('share.photos') }}">
  {% for photo in grid.photos %}
    <li>
      <a class="tile" id="photo-{{ photo.id }}" href="{{ location.build_page_url(location.page_number, photo.id) }}">
        <img src="{{ location.build_file_url(photo.id, 'thumbnail') }}" alt="{{ photo.file_name }}" loading="lazy">
        {% if photo.markup %}
          {# `slice` crops the markup as `object-fit: cover` crops the thumbnail. #}
          <svg class="tile-markup" viewBox="{{ render_view_box(photo) }}" preserveAspectRatio="xMidYMid slice" aria-hidden="true">{{ render_shapes(photo) }}</svg>
        {% endif %}
        {% if photo.tag != "none" %}
          <span class="tag tag-{{ photo.tag }}">{{ t("share." ~ photo.tag) }}</span>
        {% endif %}
        <span class="caption">{{ formatter.format_capture_time(photo, "d MMM, HH:mm") }}</span>
      </a>
    </li>
  {% endfor %}
</ul>

{% if location.page_number > 1 or grid.has_next_page %}
  <nav class="pagination" aria-label="{{ t('share.pages') }}">
    {% if location.page_number > 1 %}
      <a class="card-link" rel="prev" href="{{ location.build_page_url(location.page_number - 1) }}">{{ render_icon("chevron-left") }}{{ t("share.previousPage") }}</a>
    {% endif %}
    <span class="caption">{{ t("share.page", number=location.page_number) }}</span>
    {% if grid.has_next_page %}
      <a class="card-link" rel="next" href="{{ location.build_page_url(location.page_number + 1) }}">{{ t("share.nextPage") }}{{ render_icon("chevron-right") }}</a>
    {% endif %}
  </nav>
{% endif %}
