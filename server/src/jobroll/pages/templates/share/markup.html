{# Markup is in units where the photo's long edge is 1000. #}
{% macro render_view_box(photo) -%}
  {% set scale = 1000 / [photo.width, photo.height] | max -%}
  0 0 {{ photo.width * scale }} {{ photo.height * scale }}
{%- endmacro %}

{% macro render_shapes(photo) %}
  {% for shape in photo.markup %}
    <path class="markup markup-{{ shape.color }}" d="{{ shape.path }}"/>
  {% endfor %}
{% endmacro %}
