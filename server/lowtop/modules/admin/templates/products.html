{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% import "parts.html" as parts with context %}
{% block title %}Products{% endblock %}
{% block content %}
{{ parts.page_heading("Products", "Correct a name, an image or a release date, or merge a duplicate.") }}
{{ fields.search_form(query) }}
{% if results.items %}
<div class="card table">
  <table>
    <thead><tr><th>Product</th><th>Style code</th><th>Type</th><th class="number">Best price in Spain</th></tr></thead>
    <tbody>
      {% for product in results.items %}
      <tr>
        <td>{{ parts.product_link(product) }}</td>
        <td class="nowrap muted">{{ product.style_code or "–" }}</td>
        <td class="nowrap muted">{{ product.category|capitalize }}, {{ product.gender }}</td>
        <td class="number">{{ product.best_offer.price_cents|money(product.best_offer.currency) if product.best_offer else "–" }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("No product found", "Try the style code, or fewer words.") }}
{% endif %}
{{ parts.pager(results.next_cursor) }}
{% endblock %}
