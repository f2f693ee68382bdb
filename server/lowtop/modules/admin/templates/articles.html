{% extends "base.html" %}
{% import "parts.html" as parts with context %}
{% block title %}Articles{% endblock %}
{% block content %}
{% call parts.page_heading("Articles", "The journal in the app. Readers see only what is published.") %}
<a class="button primary" href="/admin/articles/new">New article</a>
{% endcall %}
{% if articles %}
<div class="card table">
  <table>
    <thead><tr><th>Article</th><th>Status</th><th>Publication</th><th>Last edit</th></tr></thead>
    <tbody>
      {% for article in articles[:page_size] %}
      <tr>
        <td>
          <a class="subject" href="/admin/articles/{{ article.id }}">
            {{ parts.picture(article.cover_url, "thumbnail cover") }}
            <span><strong>{{ article.title }}</strong><small>{{ article.summary|truncate(90) }}</small></span>
          </a>
        </td>
        <td>{{ parts.article_status(article) }}</td>
        <td class="nowrap">{{ article.published_at|instant if article.published_at else "–" }}</td>
        <td class="nowrap muted">{{ article.updated_at|instant }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% else %}
{{ parts.empty_state("No articles yet", "Choose New article to write the first one.") }}
{% endif %}
{{ parts.pager(articles|length > page_size) }}
{% endblock %}
