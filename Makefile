.PHONY: up build demo test lint bundles test-native test-postgres bench screenshots clean

sources = $(shell find $(1) \( -name node_modules -o -name generated \) -prune -o -print)

INSTALLED := node_modules/.installed
CORE := core/dist/.built
BACKEND := backend/dist/.built
FRONTEND := frontend/dist/.built

up: build
	@npm start --silent

build: $(BACKEND) $(FRONTEND)

demo: build
	@DATA_DIR=.data-demo BILLING=local node backend/dist/demo/main.js

test: build
	@sh scripts/ensure-chromium.sh
	npm test --workspaces

lint: $(BACKEND)
	npx eslint .
	npx prettier --check --log-level warn .
	npx tsc -p mobile
	npx tsc -p frontend
	npx tsc -p bench

bundles: $(INSTALLED)
	sh mobile/scripts/bundle.sh

test-native: $(CORE)
	bash mobile/native-tests/run.sh

test-postgres: build
	bash backend/test/postgres/run.sh

# ONLY=places runs bench/places.bench.ts alone.
bench: build
	@sh scripts/ensure-chromium.sh
	@for file in bench/$(or $(ONLY),*).bench.ts; do npx tsx $$file || exit 1; done

screenshots: build
	@sh scripts/ensure-chromium.sh
	npm run screenshots -w frontend

clean:
	rm -rf core/dist backend/dist backend/src/generated frontend/dist

# No dependency needs its install script, and some of those scripts go to the network.
$(INSTALLED): package-lock.json
	npm ci --ignore-scripts
	@touch $@

$(CORE): $(INSTALLED) $(call sources,core/src)
	rm -rf core/dist
	npm run build -w core
	@touch $@

$(BACKEND): $(CORE) $(call sources,backend/src backend/prisma backend/data backend/scripts)
	npm run build -w backend
	@touch $@

$(FRONTEND): $(CORE) $(call sources,mobile/App.tsx mobile/src frontend/src frontend/vite.config.ts)
	npm run build -w frontend
	@touch $@
