-- Rows that release 1.0.0 wrote for the invented fixture city of 2027-01-08 and one member.
INSERT INTO public.users VALUES
	('743c73e8-73a5-406a-b5e4-e103463ce6b3', 'member@placard.example', true, '$2b$04$OBFQnMn/JNxwPa86eN7zVuMjiSgYKdghx1S.k2VdV2NI/.qNlRTi.', NULL, true, '2027-01-08 19:20:16.060087+00');
INSERT INTO public.restaurants VALUES
	('90000002', 'DROWSY HERON PIZZA', '1402', 'COURT STREET', 'Brooklyn', '11201', '2125550102', 'Pizza', 40.689, -73.993, 'B', '2026-12-29', 21, '2026-12-29', NULL, NULL, 'open', NULL, NULL, true, 'B', 'MCOza8fDakLghE3qfWef0hk4B2g=', '2027-01-08 19:20:15.538+00'),
	('90000003', 'LANZHULIN NOODLE SHOP', '40-06', 'MAIN STREET', 'Queens', '11354', '2125550103', 'Chinese', 40.759, -73.83, 'C', '2026-10-10', 41, '2026-10-10', NULL, NULL, 'open', NULL, NULL, true, 'C', 'L0ePg+JWaKrYeBpjOSXUVyNUrC4=', '2027-01-08 19:20:15.538+00'),
	('90000006', 'QUILLENWICK DINER', '1406', 'BROADWAY', 'Manhattan', '10018', '2125550106', 'American', 40.753, -73.987, 'A', '2025-08-26', 19, '2026-11-24', 19, '2026-11-24', 'open', NULL, NULL, true, 'A', 'DV+FEan4HuywYKMOxurj8YdIuZM=', '2027-01-08 19:20:15.538+00'),
	('90000007', 'WOBBLY WALRUS TAVERN', '1407', 'COURT STREET', 'Brooklyn', '11201', '2125550107', 'American', 40.689, -73.993, 'A', '2026-03-14', 68, '2027-01-06', 68, '2027-01-06', 'closed', '2027-01-06', NULL, true, 'A', 'soKo4rtWrY3JSjUP4y4kDEiRMjU=', '2027-01-08 19:20:15.538+00'),
	('90000008', 'PEWTER PARSNIP', '1408', 'COURT STREET', 'Brooklyn', '11201', '2125550108', 'American', 40.689, -73.993, 'A', '2026-03-04', 68, '2026-12-27', 68, '2026-12-27', 'closed', '2026-12-27', NULL, true, 'A', 'D2R6vms87Mrnu3yT6eDBf1MisjE=', '2027-01-08 19:20:15.538+00'),
	('90000009', 'RUMPLED MARMOT', '1409', 'COURT STREET', 'Brooklyn', '11201', '2125550109', 'American', 40.689, -73.993, 'A', '2023-09-26', 68, '2024-10-30', 68, '2024-10-30', 'closed', '2024-10-30', NULL, true, 'A', 'O0AZzajdM6e+MQEjZt1WfgeLSio=', '2027-01-08 19:20:15.538+00'),
	('90000010', 'SOLAVURA TAQUERIA', '41-10', 'MAIN STREET', 'Queens', '11354', '2125550110', 'American', 40.759, -73.83, 'None', NULL, 68, '2027-01-03', 68, '2027-01-03', 'closed', '2027-01-03', NULL, true, NULL, 'fKMVLYn8mETC9jYS7NlXlexwK3w=', '2027-01-08 19:20:15.538+00'),
	('90000011', 'GALLANT LADLE', '1411', 'BROADWAY', 'Manhattan', '10018', '2125550111', 'American', 40.7555, -73.987, 'A', '2026-06-22', 2, '2027-01-02', 68, '2026-12-30', 'reopened', '2026-12-30', '2027-01-02', true, 'A', 'KUib32VOdtCUj+izVJ34yv+4xPY=', '2027-01-08 19:20:15.538+00'),
	('90000012', NULL, '1412', 'BROADWAY', 'Manhattan', '10018', '2125550112', 'American', 40.756, -73.987, 'A', '2026-09-30', 9, '2026-09-30', NULL, NULL, 'open', NULL, NULL, true, 'A', 'lPwU8m8j0VfvfKOd6pdR3xL7D0g=', '2027-01-08 19:20:15.538+00'),
	('90000013', 'BASHFUL BADGER BAGELS', '1413', 'BROADWAY', NULL, NULL, '2125550113', 'American', NULL, NULL, 'A', '2026-09-20', 9, '2026-09-20', NULL, NULL, 'open', NULL, NULL, true, 'A', '7O2a7/DyyIj1H3LTXAPn33K6dAw=', '2027-01-08 19:20:15.538+00'),
	('90000014', '</title><script>alert("x")</script> O''TANSY $& SONS', '1414', 'BROADWAY', 'Manhattan', '10018', '2125550114', 'American', 40.757, -73.987, 'A', '2026-09-10', 9, '2026-09-10', NULL, NULL, 'open', NULL, NULL, true, 'A', 'i1oZihYLEdy4k09Pck0dLU8L2xo=', '2027-01-08 19:20:15.538+00'),
	('90000015', 'THE PUNCTUAL PELICAN / WHISTLING TUGBOAT / CORDUROY COLANDER / HUMMING HYDRANT ROOFTOP (CONCOURSE B)', '1415', 'BROADWAY', 'Manhattan', '10018', '2125550115', 'American', 40.7575, -73.987, 'B', '2026-12-24', 24, '2026-12-24', NULL, NULL, 'open', NULL, NULL, true, 'B', 'TgS2h93v1K4w+ejhQ59fNnMh0xY=', '2027-01-08 19:20:15.538+00'),
	('90000001', 'VESPARELLO''S PIZZA', '1401', 'BROADWAY', 'Manhattan', '10018', '2125550101', 'Pizza', 40.7505, -73.987, 'B', '2027-01-08', 20, '2027-01-08', NULL, NULL, 'open', NULL, NULL, true, 'B', 'weuvqnK9nIpVvqeb4hL5+7B3u38=', '2027-01-08 19:20:16.304+00'),
	('90000004', 'CAFÉ MIRABOISON', '59', 'WEST 37 STREET', 'Manhattan', '10018', '2125550104', 'American', 40.752, -73.987, 'Pending', '2026-12-19', 20, '2026-12-19', NULL, NULL, 'open', NULL, NULL, true, 'A', 'MuBQ60Buoa03lrRVCsFBHAGVOvw=', '2027-01-08 19:20:16.304+00'),
	('90000005', 'TWEED TEAPOT', '59', 'WEST 37 STREET', 'Manhattan', '10018', '2125550105', 'American', 40.7525, -73.987, 'None', NULL, 30, '2027-01-07', 30, '2027-01-07', 'open', NULL, NULL, true, NULL, '9z9raF2lv2VxUlTEYHQ38Cs9Tfk=', '2027-01-08 19:20:16.873+00');
INSERT INTO public.favorites VALUES
	('743c73e8-73a5-406a-b5e4-e103463ce6b3', '90000001', 'A', 'A', 'open', true, NULL, '2027-01-08 19:20:16.076665+00'),
	('743c73e8-73a5-406a-b5e4-e103463ce6b3', '90000004', 'Pending', 'Pending', 'open', true, NULL, '2027-01-08 19:20:16.084332+00'),
	('743c73e8-73a5-406a-b5e4-e103463ce6b3', '90000006', 'A', 'A', 'open', true, NULL, '2027-01-08 19:20:16.091543+00'),
	('743c73e8-73a5-406a-b5e4-e103463ce6b3', '90000007', 'A', 'A', 'closed', true, '2027-01-06', '2027-01-08 19:20:16.095904+00');
INSERT INTO public.feedback VALUES
	('60d167cf-e18b-4b69-b988-bc9f087cf13a', '743c73e8-73a5-406a-b5e4-e103463ce6b3', 'Stored by release 1.0.0.', NULL, NULL, NULL, '2027-01-08 19:20:16.280496+00');
INSERT INTO public.grade_events OVERRIDING SYSTEM VALUE VALUES
	(1, '90000001', '90000001-20251114-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2025-11-14', false, 1),
	(2, '90000002', '90000002-20251204-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2025-12-04', false, 1),
	(3, '90000002', '90000002-20261229-5bb74e04', 'graded', 'A', 'B', '2026-12-29', false, 1),
	(4, '90000003', '90000003-20261010-5bb74e04', 'graded', 'NotYetGraded', 'C', '2026-10-10', false, 1),
	(5, '90000004', '90000004-20251224-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2025-12-24', false, 1),
	(6, '90000004', '90000004-20261219-5bb74e04', 'graded', 'A', 'Pending', '2026-12-19', false, 1),
	(7, '90000006', '90000006-20250826-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2025-08-26', false, 1),
	(8, '90000007', '90000007-20260314-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2026-03-14', false, 1),
	(9, '90000007', '90000007-20270106-6e8c71bb', 'closed', NULL, NULL, '2027-01-06', false, 1),
	(10, '90000008', '90000008-20260304-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2026-03-04', false, 1),
	(11, '90000008', '90000008-20261227-6e8c71bb', 'closed', NULL, NULL, '2026-12-27', false, 1),
	(12, '90000009', '90000009-20230926-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2023-09-26', false, 1),
	(13, '90000009', '90000009-20241030-6e8c71bb', 'closed', NULL, NULL, '2024-10-30', false, 1),
	(14, '90000010', '90000010-20270103-6e8c71bb', 'closed', NULL, NULL, '2027-01-03', false, 1),
	(15, '90000011', '90000011-20260622-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2026-06-22', false, 1),
	(16, '90000011', '90000011-20261230-6e8c71bb', 'closed', NULL, NULL, '2026-12-30', false, 1),
	(17, '90000011', '90000011-20270102-56046042', 'reopened', NULL, NULL, '2027-01-02', false, 1),
	(18, '90000012', '90000012-20260930-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2026-09-30', false, 1),
	(19, '90000013', '90000013-20260920-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2026-09-20', false, 1),
	(20, '90000014', '90000014-20260910-6e8c71bb', 'graded', 'NotYetGraded', 'A', '2026-09-10', false, 1),
	(21, '90000015', '90000015-20261224-5bb74e04', 'graded', 'NotYetGraded', 'B', '2026-12-24', false, 1),
	(22, '90000001', '90000001-20270108-5bb74e04', 'graded', 'A', 'B', '2027-01-08', false, 2);
INSERT INTO public.import_runs OVERRIDING SYSTEM VALUE VALUES
	(1, '127.0.0.1:41509', 'ok', '2027-01-08 19:20:15.484+00', '2027-01-08 19:20:15.554+00', NULL, '2027-01-08', 50, 0, 15, 23, 49, 15, 0, 0, 21),
	(2, '127.0.0.1:41509', 'ok', '2027-01-08 19:20:16.29+00', '2027-01-08 19:20:16.32+00', NULL, '2027-01-08', 51, 0, 15, 25, 51, 0, 3, 0, 1),
	(3, '127.0.0.1:41509', 'ok', '2027-01-08 19:20:16.86+00', '2027-01-08 19:20:16.891+00', NULL, '2027-01-08', 51, 0, 15, 25, 51, 0, 1, 0, 0);
INSERT INTO public.inspections VALUES
	('90000001-20261109-6e8c71bb', '90000001', '2026-11-09', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 12, 'A', '2026-11-09', NULL, NULL, NULL, '[["04L",174273323508810,"Critical"],["08A",214106934299842,"Not Critical"],["10F",115062064222689,"Not Critical"]]'),
	('90000001-20251114-6e8c71bb', '90000001', '2025-11-14', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2025-11-14', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000002-20261229-5bb74e04', '90000002', '2026-12-29', 'Cycle Inspection / Re-inspection', 'Violations were cited in the following area(s).', 21, 'B', '2026-12-29', NULL, NULL, NULL, '[["04L",174273323508810,"Critical"],["06C",172405530272325,"Critical"],["10B",221524957690421,"Not Critical"]]'),
	('90000002-20251204-6e8c71bb', '90000002', '2025-12-04', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2025-12-04', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000003-20261010-5bb74e04', '90000003', '2026-10-10', 'Cycle Inspection / Re-inspection', 'Violations were cited in the following area(s).', 41, 'C', '2026-10-10', NULL, NULL, NULL, '[["04L",174273323508810,"Critical"],["06C",172405530272325,"Critical"],["10B",221524957690421,"Not Critical"]]'),
	('90000004-20251224-6e8c71bb', '90000004', '2025-12-24', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2025-12-24', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000006-20261124-6e8c71bb', '90000006', '2026-11-24', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 19, NULL, NULL, NULL, NULL, NULL, '[["02B",179094100649470,"Critical"],["04L",174273323508810,"Critical"]]'),
	('90000006-20250826-6e8c71bb', '90000006', '2025-08-26', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2025-08-26', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000007-20270106-6e8c71bb', '90000007', '2027-01-06', 'Cycle Inspection / Initial Inspection', 'Establishment Closed by DOHMH. Violations were cited in the following area(s) and those requiring immediate action were addressed.', 68, NULL, NULL, NULL, NULL, NULL, '[["02G",280509689592946,"Critical"],["04K",9399463109482,"Critical"],["04L",174273323508810,"Critical"],["08A",214106934299842,"Not Critical"]]'),
	('90000007-20260314-6e8c71bb', '90000007', '2026-03-14', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2026-03-14', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000008-20261227-6e8c71bb', '90000008', '2026-12-27', 'Cycle Inspection / Initial Inspection', 'Establishment Closed by DOHMH. Violations were cited in the following area(s) and those requiring immediate action were addressed.', 68, NULL, NULL, NULL, NULL, NULL, '[["02G",280509689592946,"Critical"],["04K",9399463109482,"Critical"],["04L",174273323508810,"Critical"],["08A",214106934299842,"Not Critical"]]'),
	('90000008-20260304-6e8c71bb', '90000008', '2026-03-04', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2026-03-04', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000009-20241030-6e8c71bb', '90000009', '2024-10-30', 'Cycle Inspection / Initial Inspection', 'Establishment Closed by DOHMH. Violations were cited in the following area(s) and those requiring immediate action were addressed.', 68, NULL, NULL, NULL, NULL, NULL, '[["02G",280509689592946,"Critical"],["04K",9399463109482,"Critical"],["04L",174273323508810,"Critical"],["08A",214106934299842,"Not Critical"]]'),
	('90000009-20230926-6e8c71bb', '90000009', '2023-09-26', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2023-09-26', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000010-20270103-6e8c71bb', '90000010', '2027-01-03', 'Cycle Inspection / Initial Inspection', 'Establishment Closed by DOHMH. Violations were cited in the following area(s) and those requiring immediate action were addressed.', 68, NULL, NULL, NULL, NULL, NULL, '[["02G",280509689592946,"Critical"],["04K",9399463109482,"Critical"],["04L",174273323508810,"Critical"],["08A",214106934299842,"Not Critical"]]'),
	('90000011-20270102-56046042', '90000011', '2027-01-02', 'Cycle Inspection / Reopening Inspection', 'Establishment re-opened by DOHMH.', 2, NULL, NULL, NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000011-20261230-6e8c71bb', '90000011', '2026-12-30', 'Cycle Inspection / Initial Inspection', 'Establishment Closed by DOHMH. Violations were cited in the following area(s) and those requiring immediate action were addressed.', 68, NULL, NULL, NULL, NULL, NULL, '[["02G",280509689592946,"Critical"],["04K",9399463109482,"Critical"],["04L",174273323508810,"Critical"],["08A",214106934299842,"Not Critical"]]'),
	('90000011-20260622-6e8c71bb', '90000011', '2026-06-22', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2026-06-22', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000012-20260930-6e8c71bb', '90000012', '2026-09-30', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2026-09-30', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000013-20260920-6e8c71bb', '90000013', '2026-09-20', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2026-09-20', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000014-20260910-6e8c71bb', '90000014', '2026-09-10', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 9, 'A', '2026-09-10', NULL, NULL, NULL, '[["10F",115062064222689,"Not Critical"]]'),
	('90000015-20261224-5bb74e04', '90000015', '2026-12-24', 'Cycle Inspection / Re-inspection', 'Violations were cited in the following area(s).', 24, 'B', '2026-12-24', NULL, NULL, NULL, '[["04L",174273323508810,"Critical"],["06C",172405530272325,"Critical"],["10B",221524957690421,"Not Critical"]]'),
	('90000001-20270108-5bb74e04', '90000001', '2027-01-08', 'Cycle Inspection / Re-inspection', 'Violations were cited in the following area(s).', 20, 'B', '2027-01-08', NULL, NULL, NULL, '[["04L",174273323508810,"Critical"]]'),
	('90000004-20261219-5bb74e04', '90000004', '2026-12-19', 'Cycle Inspection / Re-inspection', 'Violations were cited in the following area(s).', 20, 'Pending', '2026-12-19', 27, 'Pending', '2027-01-08', '[["04L",174273323508810,"Critical"],["06C",172405530272325,"Critical"],["10B",221524957690421,"Not Critical"]]'),
	('90000005-20270107-6e8c71bb', '90000005', '2027-01-07', 'Cycle Inspection / Initial Inspection', 'Violations were cited in the following area(s).', 30, NULL, NULL, 30, 'NotYetGraded', '2027-01-08', '[["02B",179094100649470,"Critical"]]');
INSERT INTO public.violation_descriptions VALUES
	(115062064222689, 'A surface or fixture that does not touch food was dirty, of an unsuitable material, or placed so that it cannot be cleaned on all sides.'),
	(214106934299842, 'The premises had gaps, clutter or other conditions that shelter or attract pests.'),
	(174273323508810, 'Mice, or signs of mice, were found on the premises.'),
	(172405530272325, 'Food or equipment was left open to contamination in storage, preparation or service.'),
	(221524957690421, 'Plumbing lacked a back-flow device, or equipment or a floor did not drain properly.'),
	(179094100649470, 'Hot food was held below 140 °F.'),
	(9399463109482, 'Rats, or signs of rats, were found on the premises.'),
	(280509689592946, 'Cold food was held above 41 °F outside of active preparation.');
SELECT pg_catalog.setval('public.grade_events_id_seq', 22, true);
SELECT pg_catalog.setval('public.import_runs_id_seq', 3, true);
