package main

import (
	"fmt"
	"net/http"
	"net/url"

	"github.com/go-chi/cors"

	"stacktally/server/dev/standin"
)

const preflightMaxAgeSeconds = 600

// addDevRoutes adds GET /dev/inbox, and CORS for the browser preview.
func addDevRoutes(apiHandler http.Handler, inbox *standin.Inbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.HandleFunc("GET /dev/inbox", func(w http.ResponseWriter, r *http.Request) {
		code, found := inbox.GetCode(r.URL.Query().Get("email"))
		if !found {
			http.Error(w, "no code was sent to this email", http.StatusNotFound)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		w.Header().Set("Cache-Control", "no-store")
		fmt.Fprintf(w, `{"code":%q}`, code)
	})
	return cors.Handler(cors.Options{
		AllowOriginFunc: isLoopbackOrigin,
		AllowedMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders:  []string{"*"},
		ExposedHeaders:  []string{"Retry-After", "X-Request-Id"},
		MaxAge:          preflightMaxAgeSeconds,
	})(mux)
}

func isLoopbackOrigin(_ *http.Request, origin string) bool {
	originURL, err := url.Parse(origin)
	if err != nil {
		return false
	}
	hostname := originURL.Hostname()
	return hostname == "localhost" || hostname == "127.0.0.1" || hostname == "::1"
}
