FROM node:20-bookworm-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY core/package.json core/
COPY backend/package.json backend/
COPY mobile/package.json mobile/
COPY frontend/package.json frontend/

FROM manifests AS build
RUN npm ci --ignore-scripts
COPY . .
RUN npm run build -w core -w backend -w frontend

FROM manifests
RUN npm ci --ignore-scripts --omit=dev -w core -w backend && npm cache clean --force
COPY --from=build /app/core/dist core/dist
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/backend/data backend/data
COPY --from=build /app/backend/prisma backend/prisma
COPY --from=build /app/frontend/dist frontend/dist
RUN mkdir .data && chown node .data

USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3001
EXPOSE 3001
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(reply => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "backend/dist/main.js"]
