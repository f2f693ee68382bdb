from datetime import datetime

from sqlalchemy.orm import Session


def seed_content(session: Session, now: datetime, stand_in_url: str) -> None:
    """Create the demo articles. Called once, after the demo feeds are ingested."""
