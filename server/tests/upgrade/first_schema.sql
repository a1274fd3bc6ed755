-- Rows that the API stored on schema 0001. They must keep loading on that schema, unedited.
INSERT INTO public.sites (id, name, timezone, revision, created_at) VALUES
	(1, 'Test Site', 'Australia/Perth', 3, '2026-01-08 23:21:54.826909+00');
INSERT INTO public.conveyors (id, site_id, code, name, archived_at, revision) VALUES
	(1, 1, 'CV-101', 'Primary crusher discharge', NULL, 1);
INSERT INTO public.users (id, name, email, phone, role, password_hash, is_active, created_at) VALUES
	(2, 'Second Technician', 'second.technician.1@example.com', '+12005550111', 'technician', NULL, true, '2026-01-08 23:21:54.826909+00'),
	(3, 'Test Planner', 'test.planner.1@example.com', '+12005550112', 'planner', NULL, true, '2026-01-08 23:21:54.826909+00'),
	(4, 'Second Planner', 'second.planner.1@example.com', '+12005550113', 'planner', NULL, true, '2026-01-08 23:21:54.826909+00'),
	(5, 'Test Admin', 'test.admin.1@example.com', '+12005550114', 'admin', NULL, true, '2026-01-08 23:21:54.826909+00'),
	(1, 'Test Technician', 'test.technician.1@example.com', '+12005550110', 'technician', '$argon2id$v=19$m=19456,t=3,p=1$yXQpxq/igMDqp0bSKi+a9g$+LDzc6x9VCkEq5hBdU2tppBqwwYcMQJmVVF4InXZc8w', true, '2026-01-08 23:21:54.826909+00');
INSERT INTO public.events (id, site_id, conveyor_id, source_type, source_id, logged_by_id, logged_at, created_at, lat, lng, priority, title, comment, photo_ids, question_id, question_text, choice_label, status, acknowledged_at, acknowledged_by_id, closed_at, closed_by_id, closed_note, notified_at) VALUES
	(1, 1, 1, 'inspection_answer', '4994716f-deb3-4658-b10b-04a5517cee60', 1, '2026-01-08 00:30:00+00', '2026-01-08 23:21:55.194574+00', -22.69412, 117.79305, 'corrective', 'Belt tracking: Drifting to one side', 'Guard off, “see photo” – 東', '{86f7c702-da24-4a0e-99da-aaa340834575}', 'q1', 'Is the belt tracking centrally?', 'Drifting to one side', 'open', NULL, NULL, NULL, NULL, NULL, NULL),
	(2, 1, 1, 'inspection_answer', '4994716f-deb3-4658-b10b-04a5517cee60', 1, '2026-01-08 00:30:00+00', '2026-01-08 23:21:55.194574+00', -22.69412, 117.79305, 'critical', 'Nip guards: Guard missing', NULL, '{}', 'q2', 'Are all nip guards in place?', 'Guard missing', 'acknowledged', '2026-01-08 23:21:55.294059+00', 3, NULL, NULL, NULL, NULL),
	(3, 1, 1, 'inspection_answer', '3f2428d9-9eb0-42d2-8a8e-599d86d7de00', 1, '2026-01-08 00:30:00+00', '2026-01-08 23:21:55.247007+00', NULL, NULL, 'corrective', 'Belt tracking: Drifting to one side', NULL, '{}', 'q1', 'Is the belt tracking centrally?', 'Drifting to one side', 'closed', NULL, NULL, '2026-01-08 23:21:55.322412+00', 3, 'Adjusted', NULL);
INSERT INTO public.alert_deliveries (id, event_id, recipient_index, recipient_name, channel, address, status, attempt_count, next_attempt_at, sent_at, last_error) VALUES
	(1, 2, 0, 'Control Room', 'sms', '+12005550115', 'pending', 0, '2026-01-08 23:21:55.192456+00', NULL, NULL),
	(2, 2, 0, 'Control Room', 'email', 'control.room.1@example.com', 'sent', 1, '2026-01-08 23:21:55.192456+00', '2026-01-08 23:21:55.264002+00', NULL),
	(3, 2, 1, 'Shift Supervisor', 'sms', '+12005550116', 'sent', 1, '2026-01-08 23:21:55.192456+00', '2026-01-08 23:21:55.264002+00', NULL),
	(4, 2, 1, 'Shift Supervisor', 'email', 'shift.supervisor.1@example.com', 'sent', 1, '2026-01-08 23:21:55.192456+00', '2026-01-08 23:21:55.264002+00', NULL),
	(5, 2, 2, 'Test Planner', 'sms', '+12005550112', 'sent', 1, '2026-01-08 23:21:55.192456+00', '2026-01-08 23:21:55.264002+00', NULL),
	(6, 2, 2, 'Test Planner', 'email', 'test.planner.1@example.com', 'sent', 1, '2026-01-08 23:21:55.192456+00', '2026-01-08 23:21:55.264002+00', NULL),
	(7, 2, 3, 'Second Planner', 'sms', '+12005550113', 'sent', 1, '2026-01-08 23:21:55.192456+00', '2026-01-08 23:21:55.264002+00', NULL),
	(8, 2, 3, 'Second Planner', 'email', 'second.planner.1@example.com', 'sent', 1, '2026-01-08 23:21:55.192456+00', '2026-01-08 23:21:55.264002+00', NULL);
INSERT INTO public.alert_recipients (id, site_id, name, phone, email) VALUES
	(1, 1, 'Control Room', '+12005550115', 'control.room.1@example.com'),
	(2, 1, 'Shift Supervisor', '+12005550116', 'shift.supervisor.1@example.com');
INSERT INTO public.token_families (id, user_id, client_id, scope, last_used_token_id, created_at, revoked_at) VALUES
	('1c0ce60c-4786-49e1-818f-c0141cbb3f4d', 3, 'beltround-app', '', NULL, '2026-01-08 23:21:54.938783+00', NULL),
	('6f139aeb-ef47-4bc3-8d2c-7a7050868032', 3, 'beltround-app', '', NULL, '2026-01-08 23:21:55.472984+00', NULL);
INSERT INTO public.authorization_codes (digest, family_id, redirect_uri, code_challenge, code_challenge_method, nonce, expires_at, used_at) VALUES
	('2578f072f36a1b1b7ab55bf4387530da4897165c779278f344cd6885b2dd7741', '6f139aeb-ef47-4bc3-8d2c-7a7050868032', 'beltround://auth', '7w_YNF9DSfIdPf_pRjSq646_kPr-2-o9NAl16JGghdM', 'S256', NULL, '2026-01-08 23:26:55.545304+00', '2026-01-08 23:21:55.570042+00');
INSERT INTO public.templates (id, site_id, conveyor_id, current_version, retired_at, revision) VALUES
	(1, 1, 1, 1, NULL, 3);
INSERT INTO public.template_versions (template_id, version, name, questions, published_at) VALUES
	(1, 1, 'Daily walk', '[{"id": "q1", "order": 1, "text": "Is the belt tracking centrally?", "section": "Belt tracking", "required": true, "allowPhoto": true, "choices": [{"id": "q1-ok", "label": "Tracking true", "outcome": "ok"}, {"id": "q1-corrective", "label": "Drifting to one side", "outcome": "corrective"}, {"id": "q1-critical", "label": "Rubbing on structure", "outcome": "critical"}]}, {"id": "q2", "order": 2, "text": "Are all nip guards in place?", "section": "Nip guards", "required": true, "allowPhoto": true, "choices": [{"id": "q2-ok", "label": "All in place", "outcome": "ok"}, {"id": "q2-critical", "label": "Guard missing", "outcome": "critical"}]}, {"id": "q3", "order": 3, "text": "Is walkway lighting working?", "section": "Walkway lighting", "required": false, "allowPhoto": true, "choices": [{"id": "q3-ok", "label": "Working", "outcome": "ok"}, {"id": "q3-corrective", "label": "Lamps out", "outcome": "corrective"}]}]', '2026-01-08 23:21:54.826909+00');
INSERT INTO public.inspections (id, site_id, conveyor_id, template_id, template_version, technician_id, started_at, submitted_at, received_at, lat, lng, answers, corrective_count, critical_count) VALUES
	('4994716f-deb3-4658-b10b-04a5517cee60', 1, 1, 1, 1, 1, '2026-01-08 00:00:00+00', '2026-01-08 00:30:00+00', '2026-01-08 23:21:55.194574+00', -22.69412, 117.79305, '[{"comment": "Guard off, “see photo” – 東", "choiceId": "q1-corrective", "photoIds": ["86f7c702-da24-4a0e-99da-aaa340834575"], "questionId": "q1"}, {"comment": null, "choiceId": "q2-critical", "photoIds": [], "questionId": "q2"}]', 1, 1),
	('3f2428d9-9eb0-42d2-8a8e-599d86d7de00', 1, 1, 1, 1, 1, '2026-01-08 00:00:00+00', '2026-01-08 00:30:00+00', '2026-01-08 23:21:55.247007+00', NULL, NULL, '[{"comment": null, "choiceId": "q1-corrective", "photoIds": [], "questionId": "q1"}, {"comment": null, "choiceId": "q2-ok", "photoIds": [], "questionId": "q2"}, {"comment": "Not reachable", "choiceId": null, "photoIds": [], "questionId": "q3"}]', 1, 0);
INSERT INTO public.photos (id, uploader_id, site_id, remote_key, created_at) VALUES
	('bcfddec4-2cc7-435b-8fdc-31016f3877bb', 1, NULL, 'photos/bc/bcfddec4-2cc7-435b-8fdc-31016f3877bb.jpg', '2026-01-08 23:21:55.116999+00'),
	('86f7c702-da24-4a0e-99da-aaa340834575', 1, 1, 'photos/86/86f7c702-da24-4a0e-99da-aaa340834575.jpg', '2026-01-08 23:21:55.016051+00');
INSERT INTO public.refresh_tokens (id, digest, family_id, parent_id, expires_at) VALUES
	(1, '9cbea592c3de3de53161e146a3d0cce6ef980a95af4d1c2196848967c36a1814', '6f139aeb-ef47-4bc3-8d2c-7a7050868032', NULL, '2126-01-01 00:00:00+00');
INSERT INTO public.site_memberships (user_id, site_id) VALUES
	(1, 1),
	(2, 1),
	(3, 1),
	(4, 1),
	(5, 1);
SELECT pg_catalog.setval('public.alert_deliveries_id_seq', 8, true);
SELECT pg_catalog.setval('public.alert_recipients_id_seq', 2, true);
SELECT pg_catalog.setval('public.conveyors_id_seq', 1, true);
SELECT pg_catalog.setval('public.events_id_seq', 3, true);
SELECT pg_catalog.setval('public.refresh_tokens_id_seq', 1, true);
SELECT pg_catalog.setval('public.sign_in_failures_id_seq', 1, false);
SELECT pg_catalog.setval('public.sites_id_seq', 1, true);
SELECT pg_catalog.setval('public.templates_id_seq', 1, true);
SELECT pg_catalog.setval('public.users_id_seq', 5, true);
