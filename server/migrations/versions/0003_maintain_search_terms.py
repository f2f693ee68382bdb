"""Keep `search_terms` up to date with the words of `products`."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION add_search_terms() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO search_terms SELECT unnest(tsvector_to_array(NEW.search_vector))
            ON CONFLICT DO NOTHING;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER add_search_terms
        AFTER INSERT OR UPDATE OF brand, model, colourway, style_code ON products
        FOR EACH ROW EXECUTE FUNCTION add_search_terms()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION add_search_terms CASCADE")
