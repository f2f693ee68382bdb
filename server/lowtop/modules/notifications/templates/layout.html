{# Mail clients need tables and inline styles. The style element only adds the dark theme. #}
{% set font = "font-family:Plus Jakarta Sans,-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif;" %}
{% set button = "display:block;box-sizing:border-box;width:100%;padding:17px 20px;border:0;border-radius:16px;font-size:16px;line-height:20px;font-weight:700;text-align:center;text-decoration:none;cursor:pointer;" %}
<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ title }}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0F1114 !important; }
  .card { background: #1A1D22 !important; border-color: #2C3038 !important; }
  .primary { color: #F4F2EE !important; }
  .secondary { color: #A0A4AD !important; }
  .inset { background: #24282F !important; }
  .accent { color: #FF7A45 !important; }
  .button { background: #FF7A45 !important; color: #1A0A02 !important; }
  .badge { background: #14301F !important; color: #4FD48E !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#F6F5F2;">
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:#F6F5F2;">
<tr><td align="center" style="padding:28px 16px 40px;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;text-align:left;overflow-wrap:break-word;{{ font }}">
<tr><td class="primary" style="padding:0 4px 20px;font-size:26px;line-height:32px;font-weight:800;letter-spacing:-0.8px;color:#16171A;">lowtop<span class="accent" style="color:#BF3808;">.</span></td></tr>
<tr><td class="card" style="padding:24px;background:#FFFFFF;border:1px solid #E2DFD8;border-radius:20px;">
  <h1 class="primary" style="margin:0;font-size:24px;line-height:30px;font-weight:800;letter-spacing:-0.4px;color:#16171A;">{{ heading }}</h1>
  {% for paragraph in paragraphs %}
  <p class="secondary" style="margin:8px 0 0;font-size:15px;line-height:22px;color:#62646B;">{{ paragraph }}</p>
  {% endfor %}
  {% if product %}
  {% if product.image_url %}
  <div style="margin-top:20px;padding:16px;background:#EFEDE8;border-radius:14px;text-align:center;">
    <img src="{{ product.image_url }}" alt="" width="280" style="width:280px;max-width:100%;max-height:200px;object-fit:contain;border:0;vertical-align:middle;">
  </div>
  {% endif %}
  <p class="secondary" style="margin:20px 0 0;font-size:13px;line-height:18px;color:#62646B;">{{ product.brand }}</p>
  <p class="primary" style="margin:0;font-size:18px;line-height:24px;font-weight:700;color:#16171A;">{{ product.name }}</p>
  {% if product.price %}
  <p style="margin:8px 0 0;line-height:38px;">
    <span class="primary" style="font-size:32px;font-weight:800;letter-spacing:-0.8px;color:#16171A;">{{ product.price }}</span>
    {% if product.old_price %}
    <s class="secondary" style="margin:0 4px;font-size:15px;white-space:nowrap;color:#62646B;">{{ product.old_price }}</s>
    {% endif %}
    {% if product.badge %}
    <span class="badge" style="padding:3px 9px;border-radius:12px;font-size:13px;font-weight:700;white-space:nowrap;background:#E0F4E8;color:#0B7343;">{{ product.badge }}</span>
    {% endif %}
  </p>
  {% endif %}
  <p class="secondary" style="margin:2px 0 0;font-size:14px;line-height:20px;color:#62646B;">{{ product.detail }}</p>
  {% endif %}
  {% if action %}
  <a class="button" href="{{ action.url }}" style="margin-top:24px;{{ button }}background:#BF3808;color:#FFFFFF;">{{ action.label }}</a>
  {% endif %}
  {% if submit_label %}
  <form method="post" style="margin:24px 0 0;">
    <button class="button" style="{{ button }}{{ font }}background:#BF3808;color:#FFFFFF;">{{ submit_label }}</button>
  </form>
  {% endif %}
  {% if secondary_action %}
  <a class="inset primary" href="{{ secondary_action.url }}" style="margin-top:10px;{{ button }}background:#ECEAE5;color:#16171A;">{{ secondary_action.label }}</a>
  {% endif %}
  {% if code %}
  {% if code_label %}
  <p class="secondary" style="margin:24px 0 0;font-size:14px;line-height:20px;color:#62646B;">{{ code_label }}</p>
  {% endif %}
  <p class="inset primary" style="margin:8px 0 0;padding:14px 8px;border-radius:14px;font-size:28px;line-height:34px;font-weight:800;letter-spacing:6px;text-align:center;background:#ECEAE5;color:#16171A;">{{ code }}</p>
  {% endif %}
</td></tr>
<tr><td class="secondary" style="padding:12px 4px 0;font-size:12px;line-height:18px;color:#62646B;">
  {% for footnote in footnotes %}
  <p style="margin:8px 0 0;">{{ footnote }}</p>
  {% endfor %}
  {% if unsubscribe %}
  <p style="margin:8px 0 0;"><a class="secondary" href="{{ unsubscribe.url }}" style="color:#62646B;">{{ unsubscribe.label }}</a></p>
  {% endif %}
</td></tr>
</table>
</td></tr>
</table>
</body>
</html>
