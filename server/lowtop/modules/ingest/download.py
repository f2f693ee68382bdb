"""Downloads a shop's feed to a local file."""

import io
import json
import time
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from pathlib import Path
from typing import IO, Any

import httpx

from lowtop.modules.ingest import limits

USER_AGENT = "Lowtop-Feed-Fetcher/1.0"
REQUEST_TIMEOUT = httpx.Timeout(60, connect=10)
DOWNLOAD_TIMEOUT = timedelta(minutes=20)
MAX_RETRY_AFTER = timedelta(hours=24)
SHOPIFY_PAGE_SIZE = 250
MAX_PAGE_ATTEMPT_COUNT = 3
MAX_PAGE_RETRY_DELAY = timedelta(seconds=30)


class DownloadError(Exception):
    """The feed could not be fetched. The message omits the URL, which can hold an API key."""

    def __init__(self, message: str, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.retry_after = retry_after


@dataclass(frozen=True)
class CacheValidators:
    etag: str | None = None
    last_modified: str | None = None


def download_feed(
    url: str, feed_format: str, validators: CacheValidators, output_path: Path, now: datetime
) -> CacheValidators | None:
    """Write the feed to `output_path` and return its validators, or None if it is not modified."""
    deadline = time.monotonic() + DOWNLOAD_TIMEOUT.total_seconds()
    try:
        with (
            httpx.Client(
                timeout=REQUEST_TIMEOUT, follow_redirects=True, headers={"User-Agent": USER_AGENT}
            ) as client,
            output_path.open("wb") as output,
        ):
            downloader = _Downloader(client, now, deadline)
            if feed_format == "shopify":
                downloader.fetch_shopify_pages(httpx.URL(url), output)
                return CacheValidators()
            return downloader.fetch(httpx.URL(url), output, limits.MAX_FEED_BYTES, validators)
    except httpx.TimeoutException as error:
        raise DownloadError("The download timed out.") from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise DownloadError(f"The download failed: {error}") from error


def parse_retry_after(value: str, now: datetime) -> timedelta | None:
    """Parse a `Retry-After` header, in seconds or as an HTTP date, up to `MAX_RETRY_AFTER`."""
    try:
        if value.isdecimal():
            delay = timedelta(seconds=min(int(value), MAX_RETRY_AFTER.total_seconds()))
        else:
            retry_at = parsedate_to_datetime(value)
            delay = retry_at.replace(tzinfo=retry_at.tzinfo or UTC) - now
    except ValueError:
        return None
    return min(max(delay, timedelta(0)), MAX_RETRY_AFTER)


@dataclass(frozen=True)
class _Downloader:
    client: httpx.Client
    now: datetime
    deadline: float

    def fetch(
        self, url: httpx.URL, output: IO[bytes], max_bytes: int, validators: CacheValidators
    ) -> CacheValidators | None:
        conditions = {
            "If-None-Match": validators.etag,
            "If-Modified-Since": validators.last_modified,
        }
        headers = {name: value for name, value in conditions.items() if value and value.isascii()}
        with self.client.stream("GET", url, headers=headers) as response:
            if response.status_code == httpx.codes.NOT_MODIFIED and headers:
                return None
            if response.status_code != httpx.codes.OK:
                raise DownloadError(
                    f"The shop answered HTTP {response.status_code}.",
                    parse_retry_after(response.headers.get("Retry-After", ""), self.now),
                )
            for chunk in response.iter_bytes():
                output.write(chunk)
                _check_size(output, max_bytes)
                if time.monotonic() > self.deadline:
                    raise DownloadError(f"The download took longer than {DOWNLOAD_TIMEOUT}.")
            return CacheValidators(
                response.headers.get("ETag"), response.headers.get("Last-Modified")
            )

    def fetch_shopify_pages(self, url: httpx.URL, output: IO[bytes]) -> None:
        """Join all pages into one `products.json`. No validator covers every page."""
        output.write(b'{"products":[')
        previous_products: list[Any] = []
        for page in range(1, limits.MAX_SHOPIFY_PAGE_COUNT + 2):
            page_url = url.copy_merge_params({"limit": SHOPIFY_PAGE_SIZE, "page": page})
            products = self._fetch_shopify_page(page_url, page)
            # A static file ignores the page parameter.
            if not products or products == previous_products:
                output.write(b"]}")
                return
            separator = "," if previous_products else ""
            output.write(f"{separator}{','.join(map(json.dumps, products))}".encode())
            _check_size(output, limits.MAX_FEED_BYTES)
            previous_products = products
        raise DownloadError(f"The feed has more than {limits.MAX_SHOPIFY_PAGE_COUNT} pages.")

    def _fetch_shopify_page(self, url: httpx.URL, page: int) -> list[Any]:
        content = self._fetch_with_retry(url)
        try:
            products = json.loads(content)["products"]
        except (ValueError, RecursionError, KeyError, TypeError):
            products = None
        if not isinstance(products, list):
            raise DownloadError(f"Page {page} is not a JSON object with a `products` array.")
        return products

    def _fetch_with_retry(self, url: httpx.URL, attempt: int = 1) -> bytes:
        """Wait out a short rate limit, since restarting from page 1 would meet it again."""
        content = io.BytesIO()
        try:
            self.fetch(url, content, limits.MAX_SHOPIFY_PAGE_BYTES, CacheValidators())
        except DownloadError as error:
            delay = error.retry_after
            if delay is None or delay > MAX_PAGE_RETRY_DELAY or attempt == MAX_PAGE_ATTEMPT_COUNT:
                raise
            time.sleep(delay.total_seconds())
            return self._fetch_with_retry(url, attempt + 1)
        return content.getvalue()


def _check_size(output: IO[bytes], max_bytes: int) -> None:
    if output.tell() > max_bytes:
        raise DownloadError(f"The download exceeds the limit of {max_bytes:,} bytes.")
