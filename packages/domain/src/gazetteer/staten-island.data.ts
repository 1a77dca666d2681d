// Model-labelled. Columns: name | aliases | NTA codes | centers. Indentation nests areas.
export const STATEN_ISLAND_TABLE = `
St. George||SI22|40.643 -74.077
Tompkinsville||SI22,SI37|40.636 -74.078
New Brighton||SI22,SI35|40.641 -74.091
West Brighton|West New Brighton,Randall Manor|SI35,SI22,SI07|40.630 -74.110,40.634 -74.118
Stapleton||SI37,SI08|40.627 -74.077
Clifton|Park Hill|SI37,SI08|40.619 -74.076
Rosebank||SI37,SI14|40.613 -74.066
Sunnyside (Staten Island)|Sunnyside,Grymes Hill|SI08,SI35,SI07|40.616 -74.100
Concord||SI08,SI14,SI37|40.607 -74.087
Grasmere||SI14,SI36|40.599 -74.083
Arrochar||SI14|40.597 -74.070
South Beach||SI36,SI14|40.590 -74.070
Old Town||SI36|40.594 -74.087
Dongan Hills||SI36,SI24|40.586 -74.097
Todt Hill|Emerson Hill|SI24,SI05|40.602 -74.113
Grant City||SI45,SI24|40.579 -74.106
Midland Beach||SI45|40.573 -74.094
New Dorp||SI45,SI25,SI24|40.572 -74.114
Oakwood||SI25|40.561 -74.120
Richmondtown||SI25,SI24|40.572 -74.140
Great Kills||SI54|40.551 -74.150,40.544 -74.143
Eltingville||SI54,SI01|40.543 -74.163,40.557 -74.168
Annadale||SI01|40.540 -74.178
Arden Heights||SI48|40.556 -74.190
Huguenot||SI01|40.533 -74.192
Prince's Bay||SI01,SI11|40.525 -74.201
Pleasant Plains||SI11|40.523 -74.217
Rossville||SI32|40.552 -74.212
Woodrow||SI32|40.541 -74.207
Charleston||SI11|40.531 -74.231
Richmond Valley||SI11|40.522 -74.236
Tottenville||SI11|40.511 -74.245
New Springville|Heartland Village|SI24,SI05|40.582 -74.166,40.595 -74.162
Travis|Chelsea-Travis|SI05|40.592 -74.188
Bulls Head||SI05|40.608 -74.162
Willowbrook||SI05,SI07,SI24|40.603 -74.138
Castleton Corners|Meiers Corners|SI07,SI24|40.613 -74.122
Westerleigh||SI07|40.618 -74.136
Graniteville||SI12,SI07,SI05|40.622 -74.153
Port Richmond|Elm Park|SI28,SI07|40.634 -74.135,40.627 -74.135
Mariners Harbor|Arlington|SI12|40.632 -74.160
`;
