services:
  server:
    build: .
    restart: unless-stopped
    # Uploads in progress get five minutes, and then the database is closed.
    stop_grace_period: 6m
    depends_on:
      database:
        condition: service_healthy
    ports:
      - '${HOST:-0.0.0.0}:${PORT:-4780}:4780'
    environment:
      DATABASE_URL: postgres://photos:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/photos
      PUBLIC_URL: ${PUBLIC_URL:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      ALLOW_SIGNUP: ${ALLOW_SIGNUP:-}
    volumes:
      - photos:/data

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: photos
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'photos']
      interval: 3s
      retries: 20
    volumes:
      - records:/var/lib/postgresql/data

volumes:
  photos:
  records:
