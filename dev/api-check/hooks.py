"""Signs each generated request in and gives it values that exist, so that it gets past 401, 404 and 422."""

import copy
import json
import os
import random
from pathlib import Path
from typing import Any

import requests
import schemathesis

# Written by main.ts; see `RunSettings` there.
SETTINGS = json.loads(Path(os.environ["API_CHECK_SETTINGS_PATH"]).read_text())
UPLOAD_FIELD_NAMES = ("avatarKey", "coverKey", "imageKey")
UPLOAD_LIST_FIELD_NAMES = ("evidenceKeys", "mediaKeys", "photoKeys")
# The most that an entity requires: a location's photos.
UPLOAD_COUNT = 3
KEEP_GENERATED_FIELD_PROBABILITY = 0.5
TIMEOUT_SECONDS = 60

generator = random.Random(SETTINGS["seed"])
tokens_by_email: dict[str, str] = {}
upload_keys_by_email: dict[str, list[str]] = SETTINGS["uploadKeysByEmail"]
samples_by_scope: dict[str, list[dict[str, Any]]] = {}
for stored_sample in SETTINGS["samples"]:
    samples_by_scope.setdefault(stored_sample["scope"], []).append(stored_sample)
# The sender of the request in progress. Schemathesis runs with one worker.
current_email = ""


def build_auth_headers(email: str) -> dict[str, str]:
    if email not in tokens_by_email:
        credentials = {"email": email, "password": SETTINGS["password"]}
        response = requests.post(SETTINGS["apiUrl"] + "/auth/sign-in", json=credentials, timeout=TIMEOUT_SECONDS)
        response.raise_for_status()
        tokens_by_email[email] = response.json()["accessToken"]
    return {"Authorization": f"Bearer {tokens_by_email[email]}"}


def get_operation_id(case: schemathesis.Case) -> str:
    return case.operation.definition.raw["operationId"]


def choose_sample(case: schemathesis.Case) -> dict[str, Any]:
    """Returns a sample for the operation's id, or else for the longest prefix of its path."""
    prefixes = [scope for scope in samples_by_scope if case.operation.path.startswith(scope)]
    samples = samples_by_scope.get(get_operation_id(case)) or samples_by_scope[max(prefixes, key=len)]
    return generator.choice(samples)


def list_fields(value: Any) -> list[tuple[dict[str, Any], str]]:
    """Returns the parent object and the name of every field in `value`, at any depth."""
    if isinstance(value, list):
        return [field for item in value for field in list_fields(item)]
    if isinstance(value, dict):
        return [(value, name) for name in value] + list_fields(list(value.values()))
    return []


def has_upload_field(case: schemathesis.Case) -> bool:
    return any(name in UPLOAD_FIELD_NAMES + UPLOAD_LIST_FIELD_NAMES for _, name in list_fields(case.body))


@schemathesis.hook
def before_call(context: schemathesis.HookContext, case: schemathesis.Case, kwargs: dict[str, Any]) -> None:
    global current_email
    sample = choose_sample(case)
    current_email = SETTINGS["callerEmail"] or sample["email"]
    case.headers.update(build_auth_headers(current_email))
    if "Idempotency-Key" in case.headers:
        case.headers["Idempotency-Key"] = generator.randbytes(16).hex()

    values = SETTINGS["commonValues"] | sample["values"]
    if keys := upload_keys_by_email[current_email][:UPLOAD_COUNT]:
        values |= dict.fromkeys(UPLOAD_FIELD_NAMES, keys[0]) | dict.fromkeys(UPLOAD_LIST_FIELD_NAMES, keys)
    fields = [field for field in list_fields([case.path_parameters, case.query, case.body]) if field[1] in values]
    # One generated value among valid ones reaches code that several invalid values would not.
    if fields and generator.random() < KEEP_GENERATED_FIELD_PROBABILITY:
        fields.pop(generator.randrange(len(fields)))
    for parent, name in fields:
        parent[name] = copy.deepcopy(values[name])


@schemathesis.hook
def after_call(context: schemathesis.HookContext, case: schemathesis.Case, response: schemathesis.Response) -> None:
    # The token has expired, or a generated request has revoked its login session.
    if response.status_code == 401 and not case.operation.path.startswith("/auth/"):
        del tokens_by_email[current_email]
    if response.status_code < 300 and has_upload_field(case):
        del upload_keys_by_email[current_email][:UPLOAD_COUNT]
    with open(SETTINGS["responseLogPath"], "a") as response_log:
        print(get_operation_id(case), response.status_code, file=response_log)
