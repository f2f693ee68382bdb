"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "apple_revocations",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_revocations")),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("cover_url", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
        sa.UniqueConstraint("slug", name=op.f("uq_articles_slug")),
    )
    op.create_index(op.f("ix_articles_published_at"), "articles", ["published_at"], unique=False)
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("verified_email", sa.Text(), nullable=True),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_codes")),
    )
    op.create_table(
        "authorization_requests",
        sa.Column("state_hash", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("app_redirect_url", sa.Text(), nullable=False),
        sa.Column("app_state", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("state_hash", name=op.f("pk_authorization_requests")),
    )
    op.create_table(
        "email_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("app", "staff", name="linkpurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_email_links")),
    )
    op.create_index(op.f("ix_email_links_email"), "email_links", ["email"], unique=False)
    op.create_table(
        "exchange_rates",
        sa.Column("source_currency", sa.Text(), nullable=False),
        sa.Column("target_currency", sa.Text(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=False),
        sa.Column("rate_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint(
            "source_currency", "target_currency", name=op.f("pk_exchange_rates")
        ),
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mails")),
    )
    op.create_index(
        op.f("ix_outgoing_mails_next_attempt_at"),
        "outgoing_mails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("colourway", sa.Text(), nullable=False),
        sa.Column("style_code", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum("sneakers", "clothing", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "gender",
            sa.Enum("men", "women", "kids", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size_chart_id", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("release_date", sa.Date(), nullable=True),
        sa.Column(
            "corrected_fields", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("shop_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "model_key",
            sa.Text(),
            sa.Computed("build_model_key(model)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("build_search_vector(brand, model, colourway, style_code)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["products.id"], name=op.f("fk_products_merged_into_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_brand_model_key_gender_shop_count"),
        "products",
        ["brand", "model_key", "gender", "shop_count"],
        unique=False,
    )
    op.create_index(
        "ix_products_brand_sample",
        "products",
        [sa.literal_column("lower(brand)"), "category", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_release_date"),
        "products",
        ["release_date"],
        unique=False,
        postgresql_where=sa.text("release_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_products_search_vector"),
        "products",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_products_shop_count_id"), "products", ["shop_count", "id"], unique=False
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "search_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("term", name=op.f("pk_search_terms")),
    )
    op.create_table(
        "shops",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "size_system",
            sa.Enum("EU", "US", "UK", name="sizesystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "feed_format",
            sa.Enum(
                "google", "awin", "shopify", "csv", name="feedformat", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("feed_url", sa.Text(), nullable=True),
        sa.Column("site_url", sa.Text(), nullable=True),
        sa.Column("locale", sa.Text(), nullable=True),
        sa.Column("encoding", sa.Text(), nullable=True),
        sa.Column(
            "columns", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("poll_interval_minutes", sa.Integer(), nullable=False),
        sa.Column("stale_after_hours", sa.Integer(), nullable=False),
        sa.Column("last_success_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fresh_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shops")),
        sa.UniqueConstraint("slug", name=op.f("uq_shops_slug")),
    )
    op.create_table(
        "size_chart_rows",
        sa.Column("chart_id", sa.Text(), nullable=False),
        sa.Column("size_key", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("is_clothing", sa.Boolean(), nullable=False),
        sa.Column("eu", sa.Text(), nullable=False),
        sa.Column("us", sa.Text(), nullable=False),
        sa.Column("uk", sa.Text(), nullable=False),
        sa.Column("cm", sa.Text(), nullable=True),
        sa.Column("is_bundled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("chart_id", "size_key", name=op.f("pk_size_chart_rows")),
    )
    op.create_table(
        "staff_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_staff_sessions")),
    )
    op.create_table(
        "unmatched_barcodes",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_unmatched_barcodes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id_hash", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "category",
            sa.Enum("sneakers", "clothing", name="category", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "interest",
            sa.Enum("deals", "releases", "restocks", name="interest", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("brands", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "size_system",
            sa.Enum("EU", "US", "UK", name="sizesystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size", sa.Text(), nullable=True),
        sa.Column(
            "size_gender",
            sa.Enum("men", "women", "kids", name="gender", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("clothing_size", sa.Text(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("quiet_hours", sa.Boolean(), nullable=False),
        sa.Column("daily_offers_notif", sa.Boolean(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("push", "email", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "es", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("device_id_hash", name=op.f("uq_users_device_id_hash")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "account_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dropped_saved_item_count", sa.Integer(), nullable=False),
        sa.Column("dropped_alert_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_account_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_sessions")),
        sa.UniqueConstraint(
            "refresh_token_hash", name=op.f("uq_account_sessions_refresh_token_hash")
        ),
    )
    op.create_index(
        op.f("ix_account_sessions_user_id"), "account_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("size_key", sa.Text(collation="C"), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "price_drop", "restock", "release", name="alerttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "threshold",
            sa.Enum(
                "any",
                "pct5",
                "pct10",
                "pct20",
                "low90",
                name="threshold",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "channel",
            sa.Enum("push", "email", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "active", "triggered", "paused", name="alertstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("baseline_cents", sa.Integer(), nullable=True),
        sa.Column("baseline_currency", sa.Text(), nullable=True),
        sa.Column("is_rearmed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_alerts_product_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint(
            "user_id",
            "product_id",
            "size_key",
            "type",
            name=op.f("uq_alerts_user_id_product_id_size_key_type"),
            postgresql_nulls_not_distinct=True,
        ),
        postgresql_with={"fillfactor": 85},
    )
    op.create_index(
        "ix_alerts_lacks_baseline",
        "alerts",
        ["product_id"],
        unique=False,
        postgresql_where=sa.text("threshold IS NOT NULL AND baseline_cents IS NULL"),
    )
    op.create_index(
        op.f("ix_alerts_product_id_size_key"), "alerts", ["product_id", "size_key"], unique=False
    )
    op.create_table(
        "barcodes",
        sa.Column("code", sa.Text(collation="C"), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("size_key", sa.Text(), nullable=False),
        sa.Column("shop_id", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_barcodes_product_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_barcodes_shop_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_barcodes")),
    )
    op.create_index(op.f("ix_barcodes_product_id"), "barcodes", ["product_id"], unique=False)
    op.create_table(
        "email_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_opt_outs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_email_opt_outs")),
    )
    op.create_table(
        "feed_listings",
        sa.Column("shop_id", sa.Integer(), nullable=False),
        sa.Column("listing_key", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("colourway", sa.Text(), nullable=False),
        sa.Column("style_code", sa.Text(), nullable=True),
        sa.Column(
            "gender",
            sa.Enum("men", "women", "kids", name="gender", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "category",
            sa.Enum("sneakers", "clothing", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_feed_listings_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_feed_listings_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", "listing_key", name=op.f("pk_feed_listings")),
    )
    op.create_index(
        op.f("ix_feed_listings_product_id"), "feed_listings", ["product_id"], unique=False
    )
    op.create_table(
        "feed_runs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("shop_id", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "succeeded",
                "not_modified",
                "refused",
                "failed",
                name="runstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("accepted_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.Column("quarantined_count", sa.Integer(), nullable=False),
        sa.Column("changed_count", sa.Integer(), nullable=False),
        sa.Column("issue_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("issues", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_feed_runs_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_runs")),
    )
    op.create_index(op.f("ix_feed_runs_shop_id_id"), "feed_runs", ["shop_id", "id"], unique=False)
    op.create_index(op.f("ix_feed_runs_started_at"), "feed_runs", ["started_at"], unique=False)
    op.create_table(
        "feed_states",
        sa.Column("shop_id", sa.Integer(), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("accepted_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("last_modified", sa.Text(), nullable=True),
        sa.Column("validators_expire_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_feed_states_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_feed_states")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "price_drop", "restock", "release", name="alerttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("size_key", sa.Text(), nullable=True),
        sa.Column("shop_name", sa.Text(), nullable=True),
        sa.Column("shop_currency", sa.Text(), nullable=True),
        sa.Column("price_cents", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("old_price_cents", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "waiting",
                "sent",
                "in_app",
                name="notificationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "sent_channel",
            sa.Enum("push", "email", name="channel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_notifications_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_alert_id"),
        "notifications",
        ["alert_id"],
        unique=True,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_fired_at"),
        "notifications",
        ["user_id", "fired_at"],
        unique=False,
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Integer(), nullable=False),
        sa.Column(
            "delivery_costs",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_offers_product_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_offers_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint("product_id", "shop_id", name=op.f("uq_offers_product_id_shop_id")),
    )
    op.create_index(op.f("ix_offers_shop_id"), "offers", ["shop_id"], unique=False)
    op.create_table(
        "product_style_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_product_style_codes_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code", "brand", name=op.f("pk_product_style_codes")),
    )
    op.create_index(
        op.f("ix_product_style_codes_product_id"),
        "product_style_codes",
        ["product_id"],
        unique=False,
    )
    op.create_table(
        "provider_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_provider_identities_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_provider_identities")),
    )
    op.create_index(
        op.f("ix_provider_identities_user_id"), "provider_identities", ["user_id"], unique=False
    )
    op.create_table(
        "push_registrations",
        sa.Column("device_id_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_push_registrations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_id_hash", name=op.f("pk_push_registrations")),
        sa.UniqueConstraint("token", name=op.f("uq_push_registrations_token")),
    )
    op.create_index(
        op.f("ix_push_registrations_user_id"), "push_registrations", ["user_id"], unique=False
    )
    op.create_table(
        "quarantined_prices",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("shop_id", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("size_key", sa.Text(collation="C"), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("reference_price_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "in_stock", "low", "sold_out", name="stockstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_preorder", sa.Boolean(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("detected_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_quarantined_prices_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shops.id"],
            name=op.f("fk_quarantined_prices_shop_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quarantined_prices")),
        sa.UniqueConstraint(
            "shop_id",
            "product_id",
            "size_key",
            name=op.f("uq_quarantined_prices_shop_id_product_id_size_key"),
        ),
    )
    op.create_table(
        "recommendation_stacks",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("choices_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_recommendation_stacks_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recommendation_stacks")),
        sa.UniqueConstraint(
            "user_id", "local_date", name=op.f("uq_recommendation_stacks_user_id_local_date")
        ),
    )
    op.create_index(
        op.f("ix_recommendation_stacks_local_date"),
        "recommendation_stacks",
        ["local_date"],
        unique=False,
    )
    op.create_table(
        "saved_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("size_key", sa.Text(), nullable=True),
        sa.Column("saved_price_cents", sa.Integer(), nullable=True),
        sa.Column("saved_currency", sa.Text(), nullable=True),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_saved_items_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_items")),
        sa.UniqueConstraint(
            "user_id", "product_id", name=op.f("uq_saved_items_user_id_product_id")
        ),
    )
    op.create_index(op.f("ix_saved_items_product_id"), "saved_items", ["product_id"], unique=False)
    op.create_table(
        "shop_destinations",
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("shop_id", sa.Integer(), nullable=False),
        sa.Column("display_currency", sa.Text(), nullable=False),
        sa.Column("delivery_cents", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_shop_destinations_shop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("country", "shop_id", name=op.f("pk_shop_destinations")),
    )
    op.create_table(
        "offer_size_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("batch_id", sa.BigInteger(), nullable=False),
        sa.Column("offer_id", sa.BigInteger(), nullable=False),
        sa.Column("size_key", sa.Text(collation="C"), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "in_stock", "low", "sold_out", name="stockstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("previous_price_cents", sa.Integer(), nullable=True),
        sa.Column(
            "previous_status",
            sa.Enum(
                "in_stock", "low", "sold_out", name="stockstatus", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"],
            ["offers.id"],
            name=op.f("fk_offer_size_changes_offer_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offer_size_changes")),
    )
    op.create_index(
        op.f("ix_offer_size_changes_batch_id"), "offer_size_changes", ["batch_id"], unique=False
    )
    op.create_index(
        op.f("ix_offer_size_changes_offer_id_size_key_id"),
        "offer_size_changes",
        ["offer_id", "size_key", "id"],
        unique=False,
        postgresql_include=["changed_at", "price_cents", "status"],
    )
    op.create_index(
        "ix_offer_size_changes_restocks",
        "offer_size_changes",
        ["changed_at"],
        unique=False,
        postgresql_where=sa.text("previous_status::text = 'sold_out'::text"),
    )
    op.create_table(
        "offer_sizes",
        sa.Column("offer_id", sa.BigInteger(), nullable=False),
        sa.Column("size_key", sa.Text(collation="C"), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "in_stock", "low", "sold_out", name="stockstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_preorder", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("source_size_label", sa.Text(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "is_available",
            sa.Boolean(),
            sa.Computed("status::text <> 'sold_out'::text AND NOT is_hidden", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["offers.id"], name=op.f("fk_offer_sizes_offer_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("offer_id", "size_key", name=op.f("pk_offer_sizes")),
    )
    op.create_index(
        op.f("ix_offer_sizes_offer_id_price_cents_size_key"),
        "offer_sizes",
        ["offer_id", "price_cents", "size_key"],
        unique=False,
        postgresql_where=sa.text("is_available"),
    )
    op.create_table(
        "recommendation_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("stack_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.SmallInteger(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("shop_price_cents", sa.Integer(), nullable=False),
        sa.Column("shop_currency", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "price_drop",
                "cheaper_than_last_seen",
                "release",
                "restock",
                "liked_brand",
                "followed_brand",
                name="reason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reaction",
            sa.Enum(
                "none", "like", "pass", "opened", name="reaction", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_recommendation_cards_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["stack_id"],
            ["recommendation_stacks.id"],
            name=op.f("fk_recommendation_cards_stack_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recommendation_cards")),
        sa.UniqueConstraint(
            "stack_id", "position", name=op.f("uq_recommendation_cards_stack_id_position")
        ),
    )
    op.create_index(
        op.f("ix_recommendation_cards_product_id"),
        "recommendation_cards",
        ["product_id"],
        unique=False,
    )
    op.create_table(
        "deals",
        sa.Column("offer_id", sa.BigInteger(), nullable=False),
        sa.Column("size_key", sa.Text(collation="C"), nullable=False),
        sa.Column("deal_date", sa.Date(), nullable=False),
        sa.Column("old_price_cents", sa.Integer(), nullable=False),
        sa.Column("new_price_cents", sa.Integer(), nullable=False),
        sa.Column("drop_ppm", sa.Integer(), nullable=False),
        sa.Column("shop_id", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("sneakers", "clothing", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size_chart_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["offer_id", "size_key"],
            ["offer_sizes.offer_id", "offer_sizes.size_key"],
            name=op.f("fk_deals_offer_id_size_key"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("offer_id", "size_key", name=op.f("pk_deals")),
    )
    op.create_index(
        op.f("ix_deals_deal_date_drop_ppm_offer_id"),
        "deals",
        ["deal_date", "drop_ppm", "offer_id"],
        unique=False,
        postgresql_include=["shop_id", "category", "size_chart_id", "size_key"],
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_deals_deal_date_drop_ppm_offer_id"),
        table_name="deals",
        postgresql_include=["shop_id", "category", "size_chart_id", "size_key"],
    )
    op.drop_table("deals")
    op.drop_index(op.f("ix_recommendation_cards_product_id"), table_name="recommendation_cards")
    op.drop_table("recommendation_cards")
    op.drop_index(
        op.f("ix_offer_sizes_offer_id_price_cents_size_key"),
        table_name="offer_sizes",
        postgresql_where=sa.text("is_available"),
    )
    op.drop_table("offer_sizes")
    op.drop_index(
        "ix_offer_size_changes_restocks",
        table_name="offer_size_changes",
        postgresql_where=sa.text("previous_status::text = 'sold_out'::text"),
    )
    op.drop_index(
        op.f("ix_offer_size_changes_offer_id_size_key_id"),
        table_name="offer_size_changes",
        postgresql_include=["changed_at", "price_cents", "status"],
    )
    op.drop_index(op.f("ix_offer_size_changes_batch_id"), table_name="offer_size_changes")
    op.drop_table("offer_size_changes")
    op.drop_table("shop_destinations")
    op.drop_index(op.f("ix_saved_items_product_id"), table_name="saved_items")
    op.drop_table("saved_items")
    op.drop_index(op.f("ix_recommendation_stacks_local_date"), table_name="recommendation_stacks")
    op.drop_table("recommendation_stacks")
    op.drop_table("quarantined_prices")
    op.drop_index(op.f("ix_push_registrations_user_id"), table_name="push_registrations")
    op.drop_table("push_registrations")
    op.drop_index(op.f("ix_provider_identities_user_id"), table_name="provider_identities")
    op.drop_table("provider_identities")
    op.drop_index(op.f("ix_product_style_codes_product_id"), table_name="product_style_codes")
    op.drop_table("product_style_codes")
    op.drop_index(op.f("ix_offers_shop_id"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(op.f("ix_notifications_user_id_fired_at"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_alert_id"),
        table_name="notifications",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("notifications")
    op.drop_table("feed_states")
    op.drop_index(op.f("ix_feed_runs_started_at"), table_name="feed_runs")
    op.drop_index(op.f("ix_feed_runs_shop_id_id"), table_name="feed_runs")
    op.drop_table("feed_runs")
    op.drop_index(op.f("ix_feed_listings_product_id"), table_name="feed_listings")
    op.drop_table("feed_listings")
    op.drop_table("email_opt_outs")
    op.drop_index(op.f("ix_barcodes_product_id"), table_name="barcodes")
    op.drop_table("barcodes")
    op.drop_index(op.f("ix_alerts_product_id_size_key"), table_name="alerts")
    op.drop_index(
        "ix_alerts_lacks_baseline",
        table_name="alerts",
        postgresql_where=sa.text("threshold IS NOT NULL AND baseline_cents IS NULL"),
    )
    op.drop_table("alerts")
    op.drop_index(op.f("ix_account_sessions_user_id"), table_name="account_sessions")
    op.drop_table("account_sessions")
    op.drop_table("users")
    op.drop_table("unmatched_barcodes")
    op.drop_table("staff_sessions")
    op.drop_table("size_chart_rows")
    op.drop_table("shops")
    op.drop_table("search_terms")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_products_shop_count_id"), table_name="products")
    op.drop_index(
        op.f("ix_products_search_vector"),
        table_name="products",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        op.f("ix_products_release_date"),
        table_name="products",
        postgresql_where=sa.text("release_date IS NOT NULL"),
    )
    op.drop_index("ix_products_brand_sample", table_name="products")
    op.drop_index(op.f("ix_products_brand_model_key_gender_shop_count"), table_name="products")
    op.drop_table("products")
    op.drop_index(op.f("ix_outgoing_mails_next_attempt_at"), table_name="outgoing_mails")
    op.drop_table("outgoing_mails")
    op.drop_table("exchange_rates")
    op.drop_index(op.f("ix_email_links_email"), table_name="email_links")
    op.drop_table("email_links")
    op.drop_table("authorization_requests")
    op.drop_table("authorization_codes")
    op.drop_index(op.f("ix_articles_published_at"), table_name="articles")
    op.drop_table("articles")
    op.drop_table("apple_revocations")
