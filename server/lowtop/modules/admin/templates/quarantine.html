{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% import "parts.html" as parts with context %}
{% block title %}Quarantine{% endblock %}
{% block content %}
{{ parts.page_heading("Quarantine", "Implausible prices. Each size stays hidden until you accept its price or the feed corrects it.") }}
{% if prices %}
<div class="card table">
  <table>
    <thead><tr><th>Product</th><th>Size</th><th>Shop</th><th class="number">Usual price</th><th class="number">Feed's price</th><th>Since</th><td></td></tr></thead>
    <tbody>
      {% for price in prices[:page_size] %}
      {% set amount = price.price_cents|money(price.shop.currency) %}
      <tr>
        <td>{{ parts.product_link(price.product) }}</td>
        <td class="nowrap">{{ price.size_key }}</td>
        <td class="nowrap"><a href="{{ price.url }}" target="_blank" aria-label="Check the price at {{ price.shop.name }}">{{ price.shop.name }}</a></td>
        <td class="number muted">{{ price.reference_price_cents|money(price.shop.currency) }}</td>
        <td class="number attention">{{ amount }}</td>
        <td class="nowrap muted">{{ price.detected_at|instant }}</td>
        <td class="number">
          <form method="post" action="/admin/quarantine/{{ price.id }}/accept" data-confirm="Publish {{ amount }}? It can send price alerts to shoppers.">
            {{ fields.csrf_field() }}
            <button class="button">Accept</button>
          </form>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("Nothing is waiting", "A price below a fifth or above five times its usual value appears here.") }}
{% endif %}
{{ parts.pager(prices|length > page_size) }}
{% endblock %}
