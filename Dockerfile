# The server's image. It has not been built: see docs/deployment.md.
FROM node:22-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts --workspace @messenger/server --include-workspace-root
RUN npm run build
RUN npm ci --ignore-scripts --workspace @messenger/server --omit=dev

FROM node:22-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ffmpeg \
  && rm -rf /var/lib/apt/lists/* \
  && install -d -o node -g node /var/lib/messenger
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/apps/server apps/server
ENV NODE_ENV=production MEDIA_DIRECTORY=/var/lib/messenger
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 3000}/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--enable-source-maps", "apps/server/dist/main.js"]
