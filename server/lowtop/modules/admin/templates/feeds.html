{% extends "base.html" %}
{% import "parts.html" as parts with context %}
{% block title %}Feeds{% endblock %}
{% block content %}
{{ parts.page_heading("Feeds", "Each shop's latest run. Shops that need attention come first. Times are Spain's.") }}
{% if rows %}
<div class="card table">
  <table>
    <thead><tr><th>Shop</th><th>Latest run</th><th>Result</th>{{ parts.run_count_headers() }}</tr></thead>
    <tbody>
      {% for shop, run, is_fresh in rows %}
      <tr>
        <td class="nowrap">
          <a class="subject" href="/admin/feeds/{{ shop.id }}">
            <strong>{{ shop.name }}</strong>
            {% if not is_fresh %}<span class="badge warning">Left out of the app</span>{% endif %}
          </a>
        </td>
        {% if run %}
        <td class="nowrap"><a href="/admin/feeds/runs/{{ run.id }}">{{ run.started_at|instant }}</a></td>
        <td>{{ parts.run_status(run) }}</td>
        {{ parts.run_count_cells(run) }}
        {% else %}
        <td class="muted" colspan="6">No run yet</td>
        {% endif %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("No shops yet", "An operator adds them with the command: python -m lowtop shops import FILE") }}
{% endif %}
{% endblock %}
