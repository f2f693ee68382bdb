"""Development entry points of the server. Run them as `python -m dev.server`."""
