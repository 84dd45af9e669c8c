services:
  db:
    image: postgres:15-alpine
    restart: unless-stopped
    environment:
      POSTGRES_USER: countdown
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'countdown']
      interval: 5s
      retries: 12

  api:
    build: .
    restart: unless-stopped
    depends_on:
      db:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgresql://countdown:${POSTGRES_PASSWORD}@db/countdown
      JWT_SECRET: ${JWT_SECRET:?Set JWT_SECRET in .env}
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      HOST: 0.0.0.0
      PORT: 3001
    # Loopback only: a reverse proxy in front provides HTTPS.
    ports:
      - '127.0.0.1:${PORT:-3001}:3001'
    # Longer than a question may take.
    stop_grace_period: 35s

volumes:
  database:
