package app_test

import (
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/app"
	"stacktally/server/internal/files"
	"stacktally/server/internal/servertest"
)

const day = 24 * time.Hour

// interceptedStore calls beforeWrite ahead of each put and delete, and fails with its error.
type interceptedStore struct {
	files.ObjectStore
	beforeWrite func() error
}

func (s interceptedStore) PutObject(ctx context.Context, key string, file files.File) error {
	if err := s.beforeWrite(); err != nil {
		return err
	}
	return s.ObjectStore.PutObject(ctx, key, file)
}

func (s interceptedStore) DeleteObject(ctx context.Context, key string) error {
	if err := s.beforeWrite(); err != nil {
		return err
	}
	return s.ObjectStore.DeleteObject(ctx, key)
}

func startWithInterceptedStore(t *testing.T, beforeWrite func() error) *servertest.Server {
	return servertest.Start(t, func(deps *app.Dependencies) { deps.Objects = interceptedStore{deps.Objects, beforeWrite} })
}

func TestEachImageFormatRoundTrips(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	for contentType, content := range map[string][]byte{
		"image/png":  servertest.NewPNG(strings.Repeat("x", 2<<20-8)),
		"image/jpeg": []byte("\xff\xd8\xff\xe0"),
		"image/webp": []byte("RIFF\x00\x00\x00\x00WEBPVP8 "),
	} {
		client.Upload(content).RequireStatus(204)

		response := client.Download(content).RequireStatus(200)
		assert.Equal(t, contentType, response.Header.Get("Content-Type"))
		assert.Equal(t, servertest.HashContent(content), servertest.HashContent(response.Body))
	}
}

func TestInvalidUploadsStoreNothing(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	logo := servertest.NewPNG("logo")

	client.Upload(servertest.NewPNG(strings.Repeat("x", 2<<20-7))).RequireProblem(413, "payload_too_large")
	client.Upload([]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`)).RequireProblem(415, "unsupported_media_type")
	client.Upload(nil).RequireProblem(415, "unsupported_media_type")
	client.Send("PUT", "/files/"+servertest.HashContent(nil), logo).RequireProblem(422, "hash_mismatch")
	client.Send("PUT", "/files/logo.png", logo).RequireProblem(400, "invalid_request")

	assert.Zero(t, server.CountRows("files"))
}

func TestFileQuotaCountsDistinctFiles(t *testing.T) {
	client := servertest.Start(t, func(deps *app.Dependencies) { deps.Limits.MaxFileCount = 1 }).SignIn(aliceEmail)

	client.Upload(servertest.NewPNG("first")).RequireStatus(204)
	client.Upload(servertest.NewPNG("first")).RequireStatus(204)
	client.Upload(servertest.NewPNG("second")).RequireProblem(422, "quota_exceeded")
}

func TestConcurrentUploadsOfOneFileLeaveOneObject(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	logo := servertest.NewPNG("logo")

	statuses := countConcurrentStatuses(8, func(int) servertest.Response { return client.Upload(logo) })
	server.Clock.Advance(2 * time.Hour)
	require.NoError(t, server.App.RunCleanup(t.Context()))

	assert.Equal(t, map[int]int{204: 8}, statuses)
	assert.Equal(t, 1, server.CountRows("dev_objects"))
	client.Download(logo).RequireStatus(200)
}

func TestCleanupDeletesOnlyFilesUnreferencedAWeekAfterUpload(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	referenced, released, renewed := servertest.NewPNG("referenced"), servertest.NewPNG("released"), servertest.NewPNG("renewed")
	for _, logo := range [][]byte{referenced, released, renewed} {
		client.Upload(logo).RequireStatus(204)
	}
	deletedProject := servertest.NewProject(released)
	client.Push(servertest.NewProject(referenced), deletedProject)
	client.Push(servertest.NewTombstone(deletedProject))
	server.Clock.Advance(2 * day)
	client.Upload(renewed).RequireStatus(204)
	server.Clock.Advance(6 * day)

	require.NoError(t, server.App.RunCleanup(t.Context()))

	client.Download(referenced).RequireStatus(200)
	client.Download(renewed).RequireStatus(200)
	client.Download(released).RequireProblem(404, "not_found")
	assert.Equal(t, 2, server.CountRows("dev_objects"))
}

func TestFileUploadedAgainAfterAWipeSurvivesCleanup(t *testing.T) {
	server := servertest.Start(t)
	client := server.SignIn(aliceEmail)
	logo := servertest.NewPNG("logo")
	client.Upload(logo).RequireStatus(204)
	client.Wipe("key")
	client.Download(logo).RequireProblem(404, "not_found")

	client.Upload(logo).RequireStatus(204)
	require.NoError(t, server.App.RunCleanup(t.Context()))

	client.Download(logo).RequireStatus(200)
	assert.Equal(t, 1, server.CountRows("dev_objects"))
}

func TestUploadRacingAWipeRestoresNothing(t *testing.T) {
	var client atomic.Pointer[servertest.Client]
	server := startWithInterceptedStore(t, func() error {
		client.Load().Wipe("key")
		return nil
	})
	client.Store(new(server.SignIn(aliceEmail)))
	logo := servertest.NewPNG("logo")

	client.Load().Upload(logo).RequireProblem(409, "stale_generation")

	client.Load().Download(logo).RequireProblem(404, "not_found")
	server.Clock.Advance(2 * time.Hour)
	require.NoError(t, server.App.RunCleanup(t.Context()))
	assert.Zero(t, server.CountRows("dev_objects"))
}

func TestCleanupResumesAfterAnObjectStoreOutage(t *testing.T) {
	var isDown atomic.Bool
	server := startWithInterceptedStore(t, func() error {
		if isDown.Load() {
			return errors.New("connection refused")
		}
		return nil
	})
	client := server.SignIn(aliceEmail)
	client.Upload(servertest.NewPNG("logo")).RequireStatus(204)
	isDown.Store(true)
	client.Wipe("key")
	require.ErrorContains(t, server.App.RunCleanup(t.Context()), "connection refused")

	isDown.Store(false)
	require.NoError(t, server.App.RunCleanup(t.Context()))

	assert.Zero(t, server.CountRows("dev_objects"))
}
