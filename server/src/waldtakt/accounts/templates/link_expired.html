{% extends "page.html" %}

{% block content %}
<section class="card">
  <svg class="icon warning" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" />
    <path d="M12 6v6h5" />
  </svg>
  <h1>{{ text.expired_title }}</h1>
  <p>{{ text.expired_hint }}</p>
</section>
{% endblock %}
