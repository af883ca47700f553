{# Mail clients need tables and inline styles. The style element adds only the dark colours. #}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0c121b !important; }
        .card { background: #171e29 !important; border-color: #293446 !important; }
        .inset { background: #222c3a !important; }
        .text { color: #f1f5fa !important; }
        .muted { color: #9fabbd !important; }
        .button { background: #6db3ff !important; color: #07182b !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f5faff;">
    <div role="main">
      <table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background: #f5faff;">
        <tr>
          <td align="center" style="padding: 32px 16px;">
            <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; font-family: Geist, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; text-align: left; word-break: break-word;">
              <tr>
                <td class="text" style="padding: 0 4px 20px; color: #15191f; font-size: 18px; font-weight: 600;">
                  <img src="{{ public_url }}/static/logo.png" alt="" width="36" height="36" style="margin-right: 8px; vertical-align: middle;">
                  <span style="vertical-align: middle;">Jobroll</span>
                </td>
              </tr>
              <tr>
                <td class="card" style="padding: 28px 24px; border: 1px solid #dfe8f3; border-radius: 18px; background: #ffffff;">
                  <h1 class="text" style="margin: 0; color: #15191f; font-size: 24px; font-weight: 600; letter-spacing: -0.4px; line-height: 30px;">{% block heading %}{% endblock %}</h1>
                  {% block content %}{% endblock %}
                </td>
              </tr>
              <tr>
                <td class="muted" style="padding: 20px 4px 0; color: #566070; font-size: 13px; line-height: 20px;">
                  {% block footer %}{% endblock %}<br>
                  {{ t("common.sentBy", host=public_host) }}
                </td>
              </tr>
            </table>
          </td>
        </tr>
      </table>
    </div>
  </body>
</html>
