{% extends "page.html" %}

{% block content %}
<section class="card">
  <svg class="icon success" viewBox="0 0 24 24" aria-hidden="true"><path d="M4 13l5 5L20 6" /></svg>
  <h1>{{ text.saved_title }}</h1>
  <p>{{ text.saved_hint }}</p>
</section>
{% endblock %}
