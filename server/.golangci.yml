version: '2'
run:
  build-tags: [adapters]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, exhaustive, gocritic, misspell, noctx, revive, sloglint, testifylint, unconvert, unparam]
  settings:
    exhaustive:
      check: [switch, map]
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test', '!**/internal/servertest/**']
          deny:
            - pkg: stacktally/server/dev
              desc: stand-ins must not be linked into the production binary
  exclusions:
    presets: [std-error-handling]
