{% macro render_paragraph(text) %}
  <p class="muted" style="margin: 12px 0 0; color: #566070; font-size: 16px; line-height: 23px;">{{ text }}</p>
{% endmacro %}

{% macro render_caption(text) %}
  <p class="muted" style="margin: 16px 0 0; color: #566070; font-size: 13px; line-height: 19px;">{{ text }}</p>
{% endmacro %}

{% macro render_button(label, url) %}
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 20px 0 24px;">
    <tr>
      <td class="button" align="center" style="border-radius: 16px; background: #1269c9; mso-padding-alt: 15px;">
        <a class="button" href="{{ url }}" style="display: block; padding: 15px; border-radius: 16px; color: #ffffff; font-size: 16px; font-weight: 600; line-height: 22px; text-decoration: none;">{{ label }}</a>
      </td>
    </tr>
  </table>
{% endmacro %}

{% macro render_inset() %}
  <div class="inset text" style="margin-top: 16px; padding: 16px; border-radius: 14px; background: #eaf1f9; color: #15191f;">{{ caller() }}</div>
{% endmacro %}
