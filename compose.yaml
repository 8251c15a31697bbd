# One node behind TLS, with its services. See docs/deploying.md.
name: wingcue

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports:
      - '80:80'
      - '443:443'
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?set PUBLIC_URL in .env}
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    volumes:
      - certificates:/data
    depends_on:
      - server

  server:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      TOKEN_SIGNING_KEY: ${TOKEN_SIGNING_KEY:?set TOKEN_SIGNING_KEY in .env}
      METRICS_ADDR: ':9090'
      TRUSTED_PROXIES: &subnet 172.30.87.0/24
      DATABASE_URL: postgres://wingcue:${POSTGRES_PASSWORD}@postgres:5432/wingcue
      REDIS_URL: redis://redis:6379
      S3_ENDPOINT: http://s3:8333
      S3_BUCKET: wingcue
      S3_ACCESS_KEY_ID: wingcue
    read_only: true
    stop_grace_period: 20s
    ulimits:
      nofile: 65536
    depends_on:
      - postgres
      - redis
      - s3

  postgres:
    image: postgres:17-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: wingcue
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data

  # It needs no persistence: the server restores lost jobs from PostgreSQL.
  redis:
    image: redis:7-alpine
    restart: unless-stopped
    command: ['redis-server', '--save', '']

  # SeaweedFS creates the bucket on the first upload.
  s3:
    image: chrislusf/seaweedfs:4.18
    restart: unless-stopped
    command:
      - server
      - -s3
      - -master.telemetry=false
      - -master.volumeSizeLimitMB=128
    environment:
      AWS_ACCESS_KEY_ID: wingcue
      AWS_SECRET_ACCESS_KEY: ${S3_SECRET_ACCESS_KEY:?set S3_SECRET_ACCESS_KEY in .env}
    volumes:
      - objects:/data

configs:
  caddyfile:
    content: |
      {
        # An error entry would hold the join link, and so the PIN.
        log default {
          format filter {
            wrap json
            fields {
              request delete
            }
          }
        }
      }
      {$$PUBLIC_URL} {
        reverse_proxy server:8080
      }

networks:
  default:
    ipam:
      config:
        - subnet: *subnet

volumes:
  certificates:
  database:
  objects:
