{% extends "base.html" %}
{% import "parts.html" as parts with context %}
{% block title %}{{ shop.name }}{% endblock %}
{% block content %}
{% set last_success = shop.last_success_at|instant if shop.last_success_at else "never" %}
{{ parts.page_heading(shop.name, shop.feed_format|capitalize ~ " feed in " ~ shop.currency ~ ". Last success: " ~ last_success ~ ".", back=("/admin/feeds", "Feeds")) }}
{% if runs %}
<div class="card table">
  <table>
    <thead><tr><th>Run</th><th>Result</th>{{ parts.run_count_headers() }}</tr></thead>
    <tbody>
      {% for run in runs[:page_size] %}
      <tr>
        <td>
          <a class="subject" href="/admin/feeds/runs/{{ run.id }}">
            <span><strong>{{ run.started_at|instant }}</strong>{% if run.message %}<small>{{ run.message|truncate(90) }}</small>{% endif %}</span>
          </a>
        </td>
        <td>{{ parts.run_status(run) }}</td>
        {{ parts.run_count_cells(run) }}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("No runs yet", "The worker polls a shop that has a feed URL. Check that it is running.") }}
{% endif %}
{{ parts.pager(runs|length > page_size) }}
{% endblock %}
