def assert_error(response, status_code, code):
    assert (response.status_code, response.json().get("code")) == (status_code, code)


def get_ids(records):
    """Returns the ids, as strings, of JSON objects or models."""
    return [record["id"] if isinstance(record, dict) else str(record.id) for record in records]
