{% extends "base.html" %}
{% import "parts.html" as parts with context %}
{% block title %}Feed run of {{ run.shop.name }}{% endblock %}
{% block content %}
{% call parts.page_heading("Run of " ~ run.started_at|instant, back=("/admin/feeds/" ~ run.shop_id, run.shop.name)) %}
{{ parts.run_status(run) }}
{% endcall %}
{% if run.message %}<p class="banner {{ 'error' if run.status in ('refused', 'failed') else 'warning' }}">{{ run.message }}</p>{% endif %}
<dl class="figures">
  {% for label, count in (("Accepted rows", run.accepted_count), ("Changed sizes", run.changed_count), ("Rejected rows", run.rejected_count), ("Quarantined prices", run.quarantined_count)) %}
  <div class="card"><dt>{{ label }}</dt><dd>{{ count|number }}</dd></div>
  {% endfor %}
</dl>
{% if issues %}
<p class="actions">
  {% for code, count in run.issue_counts|dictsort(by="value", reverse=true) %}
  <span class="badge">{{ code|replace("_", " ")|capitalize }}: {{ count|number }}</span>
  {% endfor %}
</p>
<div class="card table">
  <table>
    <thead><tr><th class="number">Row</th><th>Outcome</th><th>Reason</th></tr></thead>
    <tbody>
      {% for issue in issues[:page_size] %}
      <tr>
        <td class="number">{{ issue.row_number|number }}</td>
        <td>{% if issue.is_rejected %}<span class="badge error">Rejected</span>{% else %}<span class="badge warning">Warning</span>{% endif %}</td>
        <td class="wide">{{ issue.message }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("No rejected rows", "This run has no row to report.") }}
{% endif %}
{{ parts.pager(issues|length > page_size) }}
{% endblock %}
