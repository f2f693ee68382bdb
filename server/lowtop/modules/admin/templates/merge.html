{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% import "parts.html" as parts with context %}
{% block title %}Merge a duplicate{% endblock %}
{% block content %}
{{ parts.page_heading("Which product stays?", "Find the product that this one duplicates. You confirm on the next page.", back=("/admin/products/" ~ product.id, product.model ~ " " ~ product.colourway)) }}
{{ fields.search_form(query) }}
{% if candidates %}
<div class="card table">
  <table>
    <thead><tr><th>Product</th><th>Style code</th><th>Type</th><td></td></tr></thead>
    <tbody>
      {% for candidate in candidates %}
      <tr>
        <td>{{ parts.product_link(candidate) }}</td>
        <td class="nowrap muted">{{ candidate.style_code or "–" }}</td>
        <td class="nowrap muted">{{ candidate.category|capitalize }}, {{ candidate.gender }}</td>
        <td class="number"><a class="button" href="/admin/products/{{ product.id }}/merge/{{ candidate.id }}">Compare</a></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("No other product found", "Try the style code, or fewer words.") }}
{% endif %}
{% endblock %}
