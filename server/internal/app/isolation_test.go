package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/servertest"
)

func startWithTwoAccounts(t *testing.T) (server *servertest.Server, alice, bob servertest.Client) {
	server = servertest.Start(t)
	return server, server.SignIn(aliceEmail), server.SignIn(bobEmail)
}

func TestAccountsHoldSeparateRecordsUnderOneID(t *testing.T) {
	_, alice, bob := startWithTwoAccounts(t)
	aliceRecord := servertest.NewVariable("alice")
	bobRecord := servertest.NewTombstone(aliceRecord)

	alice.Push(aliceRecord)
	bob.Push(bobRecord)

	assert.Equal(t, []object{aliceRecord}, alice.ListRecords())
	assert.Equal(t, []object{bobRecord}, bob.ListRecords())
}

func TestAccountCannotReadAnotherAccountsFile(t *testing.T) {
	_, alice, bob := startWithTwoAccounts(t)
	logo := servertest.NewPNG("logo")
	alice.Upload(logo).RequireStatus(204)

	bob.Push(servertest.NewProject(logo))

	bob.Download(logo).RequireProblem(404, "not_found")
}

func TestWipeAndAccountDeletionLeaveOtherAccountsIntact(t *testing.T) {
	server, alice, bob := startWithTwoAccounts(t)
	logo := servertest.NewPNG("logo")
	project := servertest.NewProject(logo)
	for _, client := range []servertest.Client{alice, bob} {
		client.Upload(logo).RequireStatus(204)
		client.Push(project)
	}

	bob.Wipe("key")
	bob.Send("DELETE", "/account", nil).RequireStatus(204)
	require.NoError(t, server.App.RunCleanup(t.Context()))

	assert.Equal(t, []object{project}, alice.Pull("since=0&generation=1").Records)
	assert.Equal(t, logo, alice.Download(logo).RequireStatus(200).Body)
}

func TestIdempotencyKeysArePerAccount(t *testing.T) {
	_, alice, bob := startWithTwoAccounts(t)

	bob.Wipe("key")
	alice.Wipe("key")

	assert.Equal(t, int64(2), alice.Pull("since=0").Generation)
}

func TestAccountReceivesOnlyItsOwnEvents(t *testing.T) {
	_, alice, bob := startWithTwoAccounts(t)
	aliceEvents, bobEvents := alice.OpenEvents(), bob.OpenEvents()
	bob.Push(createVariables(5, "bob")...)
	bobEvents.ReadEvent()

	alice.Push(servertest.NewVariable("alice"))

	assert.Equal(t, alice.Pull("since=0").Cursor, aliceEvents.ReadEvent().Cursor)
}
