{% extends "base.html" %}
{% import "parts.html" as parts with context %}
{% block title %}Releases{% endblock %}
{% block content %}
{% call parts.page_heading("Releases", "The calendar in the app: shops' pre-orders, and the releases that staff add.") %}
<a class="button primary" href="/admin/releases/new">New release</a>
{% endcall %}
{% if products %}
<div class="card table">
  <table>
    <thead><tr><th>Product</th><th>Release date</th><th>Style code</th><th>Date set by</th><th class="number">Shops</th></tr></thead>
    <tbody>
      {% for product in products[:page_size] %}
      <tr>
        <td>{{ parts.product_link(product) }}</td>
        <td class="nowrap">{{ product.release_date|day }}</td>
        <td class="nowrap muted">{{ product.style_code or "–" }}</td>
        <td>{% if "release_date" in product.corrected_fields %}<span class="badge accent">Staff</span>{% else %}<span class="badge">Feed</span>{% endif %}</td>
        <td class="number">{{ product.shop_count }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("No upcoming releases", "Add one with New release, or set a product's release date under Products.") }}
{% endif %}
{{ parts.pager(products|length > page_size) }}
{% endblock %}
