-- +goose Up
CREATE TABLE logos (
    id               text PRIMARY KEY,
    -- Differs from id, which is a credential, because S3 errors quote the key.
    object_key       text        NOT NULL,
    content_type     text        NOT NULL,
    byte_count       bigint      NOT NULL,
    -- Both are emptied once the upload no longer counts towards a quota.
    uploader_id      text        NOT NULL,
    uploader_address text        NOT NULL,
    created_at       timestamptz NOT NULL,
    last_fetched_at  timestamptz NOT NULL
);
CREATE INDEX logos_created_at_index ON logos (created_at);
CREATE INDEX logos_last_fetched_at_index ON logos (last_fetched_at);

CREATE TABLE support_requests (
    id              uuid PRIMARY KEY,
    message         text        NOT NULL,
    reply_to        text        NOT NULL,
    app_version     text        NOT NULL,
    has_diagnostics boolean     NOT NULL,
    created_at      timestamptz NOT NULL,
    delivered_at    timestamptz
);
CREATE INDEX support_requests_created_at_index ON support_requests (created_at);

-- +goose Down
DROP TABLE support_requests;
DROP TABLE logos;
