import pytest

from lowtop.modules.ingest.readers.feed_file import ReaderSettings, read_feed


@pytest.fixture
def read_content(tmp_path):
    def read_rows(content, feed_format="google", **settings):
        path = tmp_path / "feed"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return list(read_feed(path, ReaderSettings(feed_format, **settings)))

    return read_rows
