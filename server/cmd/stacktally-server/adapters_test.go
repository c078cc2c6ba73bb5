//go:build adapters

// These tests need the Redis, MinIO and Mailpit that .ci/server starts and names in TEST_ variables.
package main

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/app"
	"stacktally/server/internal/auth"
	"stacktally/server/internal/config"
	"stacktally/server/internal/jobs"
	"stacktally/server/internal/objectstore"
	"stacktally/server/internal/servertest"
)

// services is a new bucket and database, with the settings that point at them.
type services struct {
	variables map[string]string
	settings  config.Config
	s3        *minio.Client
}

func prepareServices(t *testing.T) services {
	variables := map[string]string{
		"LISTEN_ADDRESS": "127.0.0.1:0",
		"SECRET_KEY":     testSecretKey,
		"SMTP_FROM":      "Stacktally <sign-in@example.com>",
		"S3_BUCKET":      strings.ToLower(rand.Text()),
		"DATABASE_URL":   servertest.CreateDatabase(t),
	}
	for _, name := range []string{
		"REDIS_URL", "SMTP_HOST", "SMTP_PORT", "SMTP_USERNAME", "SMTP_PASSWORD", "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY",
	} {
		variables[name] = os.Getenv("TEST_" + name)
	}
	settings, err := config.Load(variables)
	require.NoError(t, err, "run these tests with .ci/server")

	s3, err := minio.New(strings.TrimPrefix(settings.S3.Endpoint, "http://"),
		&minio.Options{Creds: credentials.NewStaticV4(settings.S3.AccessKeyID, settings.S3.SecretAccessKey, "")})
	require.NoError(t, err)
	require.NoError(t, s3.MakeBucket(t.Context(), settings.S3.Bucket, minio.MakeBucketOptions{}))
	return services{variables: variables, settings: settings, s3: s3}
}

func (s services) countObjects(t *testing.T) int {
	objectCount := 0
	for object := range s.s3.ListObjects(t.Context(), s.settings.S3.Bucket, minio.ListObjectsOptions{Recursive: true}) {
		require.NoError(t, object.Err)
		objectCount++
	}
	return objectCount
}

func (s services) openQueue(t *testing.T) *jobs.Queue {
	queue, err := jobs.NewQueue(s.settings.RedisURL, s.settings.Secret)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, queue.Close()) })
	return queue
}

func startWorker(t *testing.T, worker jobs.Worker) {
	worker.Logger = slog.New(slog.DiscardHandler)
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, worker.Run(t.Context())) })
	t.Cleanup(running.Wait)
}

func callMailpit(t *testing.T, method, path, body string) []byte {
	request, err := http.NewRequestWithContext(t.Context(), method, os.Getenv("TEST_MAILPIT_URL")+path, strings.NewReader(body))
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Equal(t, 200, response.StatusCode, "%s", responseBody)
	return responseBody
}

func waitForMailedCode(t *testing.T, email string) string {
	var result struct{ Messages []struct{ Snippet string } }
	servertest.WaitUntil(t, func() bool {
		body := callMailpit(t, "GET", "/api/v1/search?query="+url.QueryEscape("to:"+email), "")
		return json.Unmarshal(body, &result) == nil && len(result.Messages) > 0
	}, "no message to %s", email)
	return regexp.MustCompile(`\d{6}`).FindString(result.Messages[0].Snippet)
}

func newEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

func TestAdaptersSignInByMailAndStoreALogo(t *testing.T) {
	services := prepareServices(t)
	client, _ := startProduction(t, services.variables)
	email, logo := newEmail(), servertest.NewPNG("logo")

	client.RequestCode(email).RequireStatus(204)
	client = client.SignInWithCode(email, waitForMailedCode(t, email))
	client.Upload(logo).RequireStatus(204)

	assert.Equal(t, logo, client.Download(logo).RequireStatus(200).Body)
	assert.Equal(t, 1, services.countObjects(t))
}

func TestAdaptersRetryACodeThatTheMailServerRefused(t *testing.T) {
	client, logs := startProduction(t, prepareServices(t).variables)
	email := newEmail()
	callMailpit(t, "PUT", "/api/v1/chaos", `{"Sender":{"ErrorCode":451,"Probability":100}}`)

	client.RequestCode(email).RequireStatus(204)
	logs.WaitForMatch(t, regexp.MustCompile(`job failed.*451`))
	callMailpit(t, "PUT", "/api/v1/chaos", `{}`)

	code := waitForMailedCode(t, email)
	client.VerifyCode(email, code).RequireStatus(200)
	assert.NotRegexp(t, `[^0-9.:]`+code+`[^0-9]`, logs.String())
}

func TestAdaptersDeleteAWipedFileOnSchedule(t *testing.T) {
	services := prepareServices(t)
	bucket, err := objectstore.New(services.settings.S3)
	require.NoError(t, err)
	server := servertest.Start(t, func(deps *app.Dependencies) { deps.Objects = bucket })
	client := server.SignIn(testEmail)
	client.Upload(servertest.NewPNG("logo")).RequireStatus(204)
	client.Wipe("key")
	require.Equal(t, 1, services.countObjects(t))

	startWorker(t, jobs.Worker{Queue: services.openQueue(t), RunCleanup: server.App.RunCleanup, CleanupInterval: time.Second})

	servertest.WaitUntil(t, func() bool { return services.countObjects(t) == 0 }, "the object still exists")
}

func TestAdaptersQueueACodeEncryptedAndDropItOnceExpired(t *testing.T) {
	services := prepareServices(t)
	queue := services.openQueue(t)
	redis, err := asynq.ParseRedisURI(services.settings.RedisURL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(redis)
	defer inspector.Close()

	require.NoError(t, queue.EnqueueCode(t.Context(), auth.CodeMessage{Email: testEmail, Code: "123456", ExpiresAt: time.Now()}))
	tasks, err := inspector.ListPendingTasks("default")
	require.NoError(t, err)
	require.NotEmpty(t, tasks)
	task := tasks[len(tasks)-1]
	require.Equal(t, "send_code", task.Type)
	assert.NotRegexp(t, "123456|"+testEmail, string(task.Payload))

	var wasSent atomic.Bool
	startWorker(t, jobs.Worker{
		Queue:           queue,
		SendCode:        func(context.Context, auth.CodeMessage) error { wasSent.Store(true); return nil },
		RunCleanup:      func(context.Context) error { return nil },
		CleanupInterval: time.Hour,
	})
	servertest.WaitUntil(t, func() bool {
		_, err := inspector.GetTaskInfo(task.Queue, task.ID)
		return errors.Is(err, asynq.ErrTaskNotFound)
	}, "the task is still queued")
	assert.False(t, wasSent.Load())
}
