package app_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stacktally/server/internal/api"
	"stacktally/server/internal/servertest"
)

const parentID = servertest.ParentID

var validDataByType = map[string]object{
	"project":         servertest.NewProject(nil)["data"].(object),
	"catalogService":  {"name": "Queue", "category": "other", "iconKey": nil, "isCustom": true},
	"projectService":  {"projectId": parentID, "catalogServiceId": "postgresql", "notes": "", "createdAt": 1.0},
	"environment":     {"projectId": parentID, "name": strings.Repeat("🚀", 80), "order": 0.0},
	"envGroup":        {"environmentId": parentID, "name": "payments", "order": 1.0},
	"variable":        {"envGroupId": parentID, "key": "_A1", "value": "\\u0000 \"é\"\n<&>\u2028", "credentialId": nil},
	"instance":        {"environmentId": parentID, "projectServiceId": parentID, "name": "api", "host": nil},
	"connection":      {"fromInstanceId": parentID, "toInstanceId": parentID},
	"credential":      {"name": "Key", "tags": []any{}, "expiresAt": "2028-02-29", "remindDaysBefore": 7.0, "aiAccess": false, "createdAt": 1.0},
	"credentialValue": {"credentialId": parentID, "version": 1.0, "keyId": "key", "cipherText": "", "iv": "AAAAAAAAAAAAAAAA", "authTag": "AAAAAAAAAAAAAAAAAAAAAA=="},
	"plan": {
		"projectServiceId": parentID, "name": "", "amountMinor": 1e13, "currency": "USD", "period": "month", "startDate": "2027-01-31",
		"endDate": nil, "priceChanges": []any{object{"effectiveDate": "2027-06-01", "amountMinor": 0.0}},
	},
	"payment": {"projectServiceId": parentID, "amountMinor": 3450.0, "currency": "EUR", "paidOn": "2027-01-01", "kind": "usage", "note": ""},
}

func newRecordWithData(recordType string, fields object) object {
	return servertest.NewRecord(recordType, servertest.MergeFields(validDataByType[recordType], fields))
}

func newVariableWithFields(fields object) object {
	return servertest.MergeFields(servertest.NewVariable("value"), fields)
}

func TestEveryRecordTypeRoundTrips(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	var records []any
	for recordType, data := range validDataByType {
		records = append(records, servertest.NewRecord(recordType, data), servertest.NewTombstone(servertest.NewRecord(recordType, data)))
	}

	assert.Equal(t, 24, client.Push(records...))
	assert.ElementsMatch(t, records, client.ListRecords())
}

func TestInvalidRecordIsNamedAndNothingIsStored(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	for name, test := range map[string]struct {
		record         object
		expectedReason string
	}{
		"unknown type":          {newVariableWithFields(object{"type": "settings"}), `unknown record type "settings"`},
		"unknown field":         {newVariableWithFields(object{"accountId": parentID}), "accountId"},
		"id is not a UUID":      {newVariableWithFields(object{"id": "42"}), "/id"},
		"fractional updatedAt":  {newVariableWithFields(object{"updatedAt": 1.5}), "/updatedAt"},
		"oversized updatedAt":   {newVariableWithFields(object{"updatedAt": 1e19}), "/updatedAt"},
		"non-ASCII deviceId":    {newVariableWithFields(object{"deviceId": "é"}), "/deviceId"},
		"tombstone with data":   {newVariableWithFields(object{"deleted": true}), `"data"`},
		"null data":             {newVariableWithFields(object{"data": nil}), "/data"},
		"missing data field":    {servertest.NewRecord("envGroup", object{"name": "web"}), "environmentId"},
		"plaintext credential":  {newRecordWithData("credential", object{"value": "secret"}), `"value"`},
		"null character":        {newRecordWithData("variable", object{"value": "a\x00"}), "/data/value: string contains U+0000"},
		"nested null character": {newRecordWithData("project", object{"tags": []any{"\x00"}}), "/data/tags/0: string contains U+0000"},
		"unpaired surrogate":    {newRecordWithData("variable", object{"value": json.RawMessage(`"\ud800"`)}), "/data/value"},
		"duplicate member":      {newVariableWithFields(object{"data": json.RawMessage(`{"key":"A","key":"B"}`)}), "duplicate"},
		"lowercase key":         {newRecordWithData("variable", object{"key": "api_url"}), "/data/key"},
		"81 code points":        {newRecordWithData("project", object{"name": strings.Repeat("🚀", 81)}), "/data/name"},
		"logo outside logos/":   {newRecordWithData("project", object{"logoUri": "file:///logo.png"}), "/data/logoUri"},
		"nonexistent date":      {newRecordWithData("payment", object{"paidOn": "2027-02-29"}), "/data/paidOn"},
		"negative amount":       {newRecordWithData("payment", object{"amountMinor": -1}), "/data/amountMinor"},
		"cipherText not base64": {newRecordWithData("credentialValue", object{"cipherText": "a b"}), "/data/cipherText"},
	} {
		t.Run(name, func(t *testing.T) {
			client := client.WithTest(t)

			problem := client.SendPush(1, servertest.NewVariable("valid"), test.record).RequireProblem(422, "invalid_records")

			require.Len(t, problem.InvalidRecords, 1)
			assert.Equal(t, 1, problem.InvalidRecords[0].Index)
			assert.Equal(t, test.record["id"], problem.InvalidRecords[0].ID)
			assert.Contains(t, problem.InvalidRecords[0].Reason, test.expectedReason)
			assert.Empty(t, client.ListRecords())
		})
	}
}

func TestAllInvalidRecordsOfABatchAreNamed(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	duplicate := newVariableWithFields(object{"id": parentID})

	problem := client.SendPush(1, duplicate, servertest.NewVariable("valid"), nil, duplicate).RequireProblem(422, "invalid_records")

	assert.Equal(t, []api.InvalidRecord{
		{Index: 0, ID: parentID, Reason: "/id: appears more than once in the batch"},
		{Index: 2, ID: "", Reason: "a record must be an object"},
		{Index: 3, ID: parentID, Reason: "/id: appears more than once in the batch"},
	}, problem.InvalidRecords)
}

func TestMalformedPushIsRejected(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	for _, body := range []string{
		``, `null`, `[]`, `{"generation":1,"records":[`, `{"generation":1}`, `{"records":[]}`,
		`{"generation":"1","records":[]}`, `{"generation":1,"records":{}}`,
		`{"generation":1,"records":[],"extra":1}`, `{"generation":1,"records":[]} {}`,
		fmt.Sprintf(`{"generation":1,"records":[%s]}`, strings.Repeat("[", 20000)),
	} {
		client.Send("POST", "/sync", body).RequireProblem(400, "invalid_request")
	}
}

func TestPushRequiresAJSONContentType(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)

	client.WithHeader("Content-Type", "text/plain").SendPush(1).RequireProblem(415, "unsupported_media_type")
}

func TestPushAcceptsZeroTo500Records(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)

	assert.Zero(t, client.Push())
	assert.Equal(t, 500, client.Push(createVariables(500, "value")...))
	client.SendPush(1, createVariables(501, "value")...).RequireProblem(413, "payload_too_large")
}

func TestPushAcceptsAtMostFourMebibytes(t *testing.T) {
	client := servertest.Start(t).SignIn(aliceEmail)
	body := `{"generation":1,"records":[]}`
	body += strings.Repeat(" ", 4<<20-len(body))

	client.Send("POST", "/sync", body).RequireStatus(200)
	client.Send("POST", "/sync", body+" ").RequireProblem(413, "payload_too_large")
}
