FROM node:22-bookworm-slim AS web
WORKDIR /build
COPY package.json package-lock.json .npmrc ./
RUN npm ci --ignore-scripts
COPY tsconfig.json ./
COPY scripts scripts
COPY src src
COPY web web
RUN npm run build:web

FROM golang:1.26-bookworm AS server
WORKDIR /build
COPY server/go.mod server/go.sum ./
RUN go mod download
COPY server ./
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /wingcue-server ./cmd/server

# This image has CA certificates, a user without privileges, and no shell.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=server /wingcue-server /wingcue-server
COPY --from=web /build/web/dist /web
ENV WEB_DIR=/web
EXPOSE 8080
ENTRYPOINT ["/wingcue-server"]
