from waldtakt.openapi import build_openapi


def test_socket_payloads_are_part_of_the_document():
    assert "SyncChanged" in build_openapi()["components"]["schemas"]


def test_every_operation_has_its_own_id():
    paths = build_openapi()["paths"].values()

    operation_ids = [operation["operationId"] for path in paths for operation in path.values()]

    assert len(operation_ids) == len(set(operation_ids))
