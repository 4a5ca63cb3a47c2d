# One node with PostgreSQL, coturn and a TLS proxy. This file has not been run: see docs/deployment.md.
name: messaging-stories

x-defaults: &defaults
  restart: unless-stopped
  # Docker's default driver never rotates a log.
  logging:
    driver: local

services:
  server:
    <<: *defaults
    build: ..
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://messenger:${POSTGRES_PASSWORD:?}@postgres/messenger
      PUBLIC_URL: https://${DOMAIN:?}
      TURN_URLS: stun:${DOMAIN}:3478,turn:${DOMAIN}:3478,turn:${DOMAIN}:3478?transport=tcp
      # The server publishes no port, so only the other containers can connect to it.
      TRUSTED_PROXIES: uniquelocal
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
    volumes:
      - media:/var/lib/messenger
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    <<: *defaults
    image: postgres:17
    shm_size: 256mb
    environment:
      POSTGRES_USER: messenger
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=messenger
      interval: 5s

  coturn:
    <<: *defaults
    image: coturn/coturn:4.6
    # Publishing the 16,384 relay ports one by one is too slow.
    network_mode: host
    command: ['-c', '/etc/coturn/turnserver.conf', '--static-auth-secret=${TURN_SECRET:?}']
    volumes:
      - ./coturn.conf:/etc/coturn/turnserver.conf:ro

  caddy:
    <<: *defaults
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
    # Docker would proxy IPv6 connections into this IPv4 network, which hides their client addresses.
    ports:
      - 0.0.0.0:80:80
      - 0.0.0.0:443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  certificates:
  database:
  media:
