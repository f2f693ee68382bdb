"""Create the SQL functions that generated columns and queries use."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # Documents and queries are split by this one function, so their words always agree.
    op.execute("""
        CREATE FUNCTION split_search_words(source text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN array_remove(regexp_split_to_array(
            regexp_replace(lower(unaccent('unaccent', source)), '(?<=[a-z])''(?=[a-z])', '', 'g'),
            '[^[:alnum:]]+'
        ), '')
    """)
    op.execute("""
        CREATE FUNCTION build_model_key(model text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN array_to_string(split_search_words(model), '')
    """)
    op.execute("""
        CREATE FUNCTION build_search_vector(brand text, model text, colourway text, style_code text)
        RETURNS tsvector LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN array_to_tsvector(
            split_search_words(concat_ws(' ', brand, model, colourway, style_code))
        )
    """)
    op.execute("""
        CREATE FUNCTION convert_json_to_text_array(json_array jsonb) RETURNS text[]
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN ARRAY(SELECT jsonb_array_elements_text(json_array))
    """)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION convert_json_to_text_array, build_search_vector, build_model_key,"
        " split_search_words"
    )
