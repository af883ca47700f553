{% from "share/icons.html" import render_icon %}
{% from "share/markup.html" import render_shapes, render_view_box %}

<dialog class="lightbox" open aria-modal="true" aria-labelledby="lightbox-title" tabindex="-1">
  <div class="lightbox-bar">
    <h2 id="lightbox-title">{{ folder_name }}</h2>
    <a class="icon-button" id="lightbox-close" href="{{ location.build_page_url(location.page_number) }}#photo-{{ lightbox.photo.id }}" aria-label="{{ t('share.close') }}">{{ render_icon("close") }}</a>
  </div>

  <div class="lightbox-photos">
    {% for photo in lightbox.displayed_photos %}
      <figure>
        {# The thumbnail shows until the preview has loaded. #}
        <svg class="lightbox-image" viewBox="{{ render_view_box(photo) }}" role="img" aria-label="{{ photo.file_name }}">
          <image href="{{ location.build_file_url(photo.id, 'thumbnail') }}" width="100%" height="100%"/>
          <image href="{{ location.build_file_url(photo.id, 'preview') }}" width="100%" height="100%"/>
          {# The nested element clips the markup to the photo. #}
          <svg>{{ render_shapes(photo) }}</svg>
        </svg>
        <figcaption>
          {% if photo.tag != "none" %}
            <span class="tag tag-{{ photo.tag }}">{{ t("share." ~ photo.tag) }}</span>
          {% endif %}
          <p>{{ formatter.format_capture_time(photo, "d MMM y, HH:mm") }} <small>{{ photo.file_name }}</small></p>
          <a class="icon-button" href="{{ location.build_file_url(photo.id) }}" aria-label="{{ t('share.downloadPhoto', name=photo.file_name) }}">{{ render_icon("download") }}</a>
        </figcaption>
      </figure>
    {% endfor %}
  </div>

  {% if lightbox.previous_url %}
    <a class="icon-button" id="lightbox-previous" href="{{ lightbox.previous_url }}" aria-label="{{ t('share.previousPhoto') }}">{{ render_icon("chevron-left") }}</a>
  {% endif %}
  {% if lightbox.next_url %}
    <a class="icon-button" id="lightbox-next" href="{{ lightbox.next_url }}" aria-label="{{ t('share.nextPhoto') }}">{{ render_icon("chevron-right") }}</a>
  {% endif %}
</dialog>
