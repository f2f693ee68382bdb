from fastapi import FastAPI


def add_request_limits(app: FastAPI) -> None:
    pass
