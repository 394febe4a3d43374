# Build from the repository root: docker build --file deploy/Dockerfile .
FROM node:24-slim
WORKDIR /srv/transit

COPY package.json package-lock.json .npmrc ./
COPY app/package.json app/
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace core --workspace server

COPY core/src core/src
COPY server/src server/src
COPY server/assets server/assets
COPY server/bundle.mjs server/run.sh server/
RUN node server/bundle.mjs && install --directory --owner node data

USER node
ENV HOST=0.0.0.0 NODE_ENV=production
VOLUME /srv/transit/data
EXPOSE 3000
CMD ["npm", "start"]
