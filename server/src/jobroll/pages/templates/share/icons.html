{# Line icons on a 24-unit grid, in the style of the app's. #}
{% set icon_paths = {
  "broken-link": "M13 5.5l1.5-1.5a4 4 0 0 1 5.5 5.5L18.5 11M11 18.5L9.5 20A4 4 0 0 1 4 14.5L5.5 13M8 2v3M2 8h3M16 19v3M19 16h3",
  "chevron-left": "M15 5l-7 7 7 7",
  "chevron-right": "M9 5l7 7-7 7",
  "close": "M6 6l12 12M18 6L6 18",
  "download": "M12 3v12M7 10l5 5 5-5M3 15v4q0 2 2 2h14q2 0 2-2v-4",
  "folder": "M2 6q0-2 2-2h5l3 3h8q2 0 2 2v9q0 2-2 2H4q-2 0-2-2z",
  "image": "M3 6q0-3 3-3h12q3 0 3 3v12q0 3-3 3H6q-3 0-3-3zM6 21l10-10 5 5M7.5 9a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0",
} %}

{% macro render_icon(name) -%}
  <svg class="icon" viewBox="0 0 24 24" width="22" height="22" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><path d="{{ icon_paths[name] }}"/></svg>
{%- endmacro %}
