FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/setUp.mjs && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
COPY --from=build /tmp/work-photo-organizer-*.tgz /tmp/
RUN npm install --global /tmp/work-photo-organizer-*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data
USER node
WORKDIR /home/node
ENV DATA_DIR=/data
VOLUME /data
EXPOSE 4780
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4780/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["work-photo-organizer"]
