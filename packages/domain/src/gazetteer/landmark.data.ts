import type { Borough } from '../core/city.constants';

// Model-labelled. Columns: name | aliases | position | addresses | ZIP codes.
// An address is a building and a street in the city's spelling; the building `*` matches any.
export const LANDMARK_TABLES: Record<Borough, string> = {
  Manhattan: `
Times Square|Time Square|40.758 -73.9855
Union Square||40.7359 -73.9906
Columbus Circle||40.768 -73.982
Herald Square||40.750 -73.988
Madison Square Park|Madison Square|40.742 -73.988
Washington Square Park|Washington Square|40.731 -73.997
Tompkins Square Park|Tompkins Square|40.7265 -73.982
Astor Place||40.730 -73.991
The Bowery|Bowery|40.722 -73.9935
Dimes Square||40.7145 -73.991
Little Australia||40.722 -73.996
Flower District||40.7465 -73.9915
Le Petit Sénégal|Little Senegal|40.804 -73.954
Marcus Garvey Park|Mount Morris Park|40.8045 -73.944
Bryant Park||40.7536 -73.983
Central Park||40.774 -73.971
Battery Park|The Battery|40.703 -74.016
High Line||40.748 -74.005
Little Island||40.742 -74.010
Grand Central|Grand Central Terminal,Grand Central Station,GCT|40.7527 -73.977|89 EAST 42 STREET,* GRAND CENTRAL TERMINAL,* GRAND CENTRAL STATION TERMINAL
Penn Station|Pennsylvania Station|40.7505 -73.993|1 PENN PLAZA,2 PENN PLAZA,* PENN STATION,* PENN PLZ LIRR CONCOURSE
Moynihan Train Hall|Moynihan,Moynihan Food Hall|40.751 -73.996|383 WEST 31 STREET,421 8 AVENUE,441 8TH AVE
Port Authority|Port Authority Bus Terminal,PABT|40.757 -73.991|625 8 AVENUE
Fulton Center||40.7105 -74.009|200 BROADWAY
Whitehall Terminal|South Ferry,Staten Island Ferry|40.701 -74.013|4 SOUTH STREET
World Trade Center|WTC,Freedom Tower,9/11 Memorial|40.712 -74.013|* WORLD TRADE CENTER,185 GREENWICH STREET,175 GREENWICH STREET,150 GREENWICH STREET
Oculus||40.7115 -74.011|185 GREENWICH STREET
Brookfield Place|Hudson Eats|40.713 -74.016|225 LIBERTY STREET,200 VESEY STREET,250 VESEY STREET
Chelsea Market||40.7424 -74.006|75 9 AVENUE
Chelsea Piers||40.747 -74.009|* CHELSEA PIERS
Pier 57|Market 57|40.7435 -74.010|25 11 AVENUE
Pier 17||40.706 -74.002|89 SOUTH STREET
Essex Market|Essex Street Market|40.718 -73.988|88 ESSEX STREET
Mott Street Eatery||40.7172 -73.9975|98 MOTT STREET
Olly Olly Market||40.751 -74.006|601 WEST 26 STREET
Turnstyle Market|Turnstyle|40.767 -73.983|1000S 8 AVENUE
The Hugh|Citigroup Center|40.7585 -73.970|601 LEXINGTON AVENUE
Shops at Hudson Yards|Hudson Yards Mall,The Vessel|40.7535 -74.001|20 HUDSON YARDS
Shops at Columbus Circle|Time Warner Center,Deutsche Bank Center|40.7685 -73.983|10 COLUMBUS CIRCLE
Macy's Herald Square||40.751 -73.989|151 WEST 34 STREET
Rockefeller Center|Rock Center,30 Rock|40.7587 -73.979|* ROCKEFELLER PLAZA,* ROCKEFELLER CENTER
Empire State Building|Empire State|40.7484 -73.9857|350 5 AVENUE
Chrysler Building||40.7516 -73.9755
Flatiron Building||40.741 -73.9897
United Nations|The UN|40.750 -73.968
City Hall||40.713 -74.006
New York Stock Exchange|NYSE|40.707 -74.011
Madison Square Garden|MSG|40.7505 -73.9935|4 PENN PLAZA
Javits Center|Javits|40.7575 -74.002|655 WEST 34 STREET
Radio City Music Hall|Radio City|40.760 -73.980|1260 AVENUE OF THE AMERICAS
Carnegie Hall||40.765 -73.980|881 7 AVENUE
Lincoln Center|Met Opera,Juilliard|40.7725 -73.9835|* LINCOLN CENTER PLAZA
Beacon Theatre|Beacon Theater|40.7806 -73.981|2124 BROADWAY
Apollo Theater||40.810 -73.950
Metropolitan Museum of Art|The Met,Met Museum,Metropolitan Museum|40.779 -73.963|1000 5 AVENUE
MoMA|Museum of Modern Art|40.7614 -73.9776|11 WEST 53 STREET
Museum of Natural History|American Museum of Natural History,Natural History Museum,AMNH|40.781 -73.974
Guggenheim Museum|Guggenheim|40.783 -73.959|1071 5 AVENUE
Whitney Museum|The Whitney|40.7396 -74.009|99 GANSEVOORT STREET
Intrepid Museum|Intrepid|40.7645 -74.000
The Cloisters|Met Cloisters|40.865 -73.932
NYU|New York University|40.7295 -73.9965
Columbia University|Columbia|40.8075 -73.9626
Barnard College|Barnard|40.809 -73.964|3009 BROADWAY
City College|CCNY|40.820 -73.949
Hunter College||40.7685 -73.965
Baruch College|Baruch|40.740 -73.983
The New School|Parsons|40.7355 -73.994
Cooper Union||40.729 -73.9905
Fashion Institute of Technology|FIT|40.747 -73.995
Pace University||40.711 -74.005
John Jay College||40.7705 -73.989
Yeshiva University||40.851 -73.929
Mount Sinai Hospital|Mount Sinai|40.790 -73.953
Bellevue Hospital|Bellevue|40.739 -73.976|462 1 AVENUE
NYU Langone||40.742 -73.974
Weill Cornell|Sloan Kettering|40.765 -73.955
Lenox Hill Hospital||40.7737 -73.961
Columbia Medical Center|Columbia Presbyterian|40.841 -73.941
`,
  Brooklyn: `
Barclays Center|Barclays|40.6827 -73.975|620 ATLANTIC AVENUE
Atlantic Terminal||40.6845 -73.977|139 FLATBUSH AVENUE
DeKalb Market Hall|DeKalb Market,City Point|40.691 -73.983|445 ALBEE SQUARE,445 ALBEE SQUARE WEST,445 GOLD STREET
Time Out Market|Empire Stores|40.7033 -73.992|55 WATER STREET
Industry City||40.6565 -74.007|220 36 STREET,254 36 STREET,274 36 STREET,934 3 AVENUE
Japan Village||40.656 -74.006|934 3 AVENUE
Kings Plaza|Kings Plaza Mall|40.610 -73.921|* KINGS PLAZA
Gateway Center|Gateway Mall|40.653 -73.872|* GATEWAY DRIVE
Maimonides Park|Cyclones Stadium|40.5745 -73.985|1904 SURF AVENUE
Luna Park|Coney Island Boardwalk,New York Aquarium|40.574 -73.978
Prospect Park||40.662 -73.970
Grand Army Plaza||40.674 -73.970
Pacific Park|Atlantic Yards|40.682 -73.972
Parkville||40.630 -73.973
McCarren Park||40.721 -73.952
Domino Park||40.715 -73.968
Fort Greene Park||40.6915 -73.975
Brooklyn Bridge Park|Brooklyn Bridge|40.702 -73.996
Brooklyn Museum||40.671 -73.964|200 EASTERN PARKWAY
Brooklyn Botanic Garden||40.668 -73.963|990 WASHINGTON AVENUE
Brooklyn Academy of Music|BAM|40.6865 -73.978
Kings Theatre||40.646 -73.957|1027 FLATBUSH AVENUE
Borough Hall|Brooklyn Borough Hall|40.693 -73.990
MetroTech|NYU Tandon|40.694 -73.986
Broadway Junction||40.679 -73.904
Brooklyn College||40.631 -73.952
Pratt Institute|Pratt|40.691 -73.963
Kings County Hospital|SUNY Downstate|40.656 -73.944
Maimonides Medical Center|Maimonides Hospital|40.639 -73.998
`,
  Queens: `
JFK Airport|JFK,Kennedy Airport,JFK International Airport,John F. Kennedy International Airport|40.646 -73.786|* JFK INTERNATIONAL AIRPORT,* JFK AIRPORT,* JFK INTL AIRPORT,* CENTRAL TERMINAL AREA|11430
JFK Terminal 1||40.643 -73.790|* TERMINAL 1,* JFK INT'L AIRPORT TERMINAL 1
JFK Terminal 4||40.644 -73.782|* TERMINAL 4,* JFK TERMINAL 4,* INTERNATIONAL AIRPORT TERMINAL 4
JFK Terminal 5||40.646 -73.776|* TERMINAL 5,* INTERNATIONAL AIRPORT TERMINAL 5
JFK Terminal 7||40.649 -73.783
JFK Terminal 8||40.649 -73.792|* TERMINAL 8,* JFK TERMINAL 8,* JFK INT'L AIRPORT TERMINAL 8,8 CENTRAL TERMINAL AREA
LaGuardia Airport|LaGuardia,LGA|40.773 -73.872|* LAGUARDIA AIRPORT,* LA GUARDIA AIRPORT,LAGUARDIA AIRPORT,* LAGUARDIA TERMINAL B,* LAGUARDIA AIRPORT TERMINAL C,* LAGUARDIA AIRPORT TERMINAL D|11371
LaGuardia Terminal B|LGA Terminal B|40.774 -73.872|* TERMINAL B,* LAGUARDIA TERMINAL B,* AIRPORT TERMINAL B
LaGuardia Terminal C|LGA Terminal C|40.770 -73.863|* LAGUARDIA AIRPORT TERMINAL C,* TERMINAL C CONCOURSE D,* TERMINAL C CONCOURSE E,* TERMINAL C CONCOURSE F
Citi Field|Mets Stadium|40.757 -73.846|* 126TH ST & ROOSEVELT AVENUE,* 126TH & ROOSEVELT AVENUE,126 ROOSEVELT AVENUE
National Tennis Center|US Open,USTA,Arthur Ashe Stadium|40.750 -73.847
Forest Hills Stadium||40.7197 -73.850
Resorts World|Resorts World Casino,Aqueduct Racetrack|40.674 -73.832|110-00 ROCKAWAY BOULEVARD
Queens Center|Queens Center Mall|40.7345 -73.870|90-15 QUEENS BOULEVARD
Rego Center||40.733 -73.864|61-35 JUNCTION BOULEVARD
Atlas Park|Shops at Atlas Park|40.709 -73.870|80-00 COOPER AVENUE
New World Mall||40.7595 -73.829|136-20 ROOSEVELT AVENUE
Tangram|Tangram Mall|40.7605 -73.834|133-36 37 AVENUE,133-33 39 AVENUE
Golden Mall||40.7573 -73.829|41-28 MAIN STREET
Shops at Skyview|Skyview Mall|40.7575 -73.835|40-24 COLLEGE POINT BOULEVARD
Court Square||40.747 -73.945
Queens Plaza|Queensboro Plaza|40.750 -73.939
Little Egypt||40.768 -73.911
Linden Hill||40.769 -73.827
Broadway-Flushing||40.762 -73.802
Jamaica Station||40.700 -73.808
Gantry Plaza|Gantry Park|40.746 -73.958
Astoria Park||40.779 -73.923
Museum of the Moving Image|Kaufman Studios|40.756 -73.924
MoMA PS1||40.7455 -73.947
Queens Museum|Unisphere|40.746 -73.846
Queens College||40.737 -73.820|65-30 KISSENA BOULEVARD
St. John's University||40.722 -73.794|80-00 UTOPIA PARKWAY
Elmhurst Hospital||40.745 -73.886
`,
  Bronx: `
Yankee Stadium|Yankees Stadium|40.8296 -73.9265|1 EAST 161 STREET
Bronx Zoo||40.850 -73.878|2300 SOUTHERN BOULEVARD
New York Botanical Garden|NYBG,Bronx Botanical Garden|40.863 -73.880|2900 SOUTHERN BOULEVARD
Fordham University||40.861 -73.887|441 EAST FORDHAM ROAD
Lehman College||40.873 -73.894
Montefiore|Montefiore Hospital|40.880 -73.879
Jacobi Hospital||40.856 -73.847
Bronx Terminal Market||40.821 -73.930|610 EXTERIOR STREET
Arthur Avenue Market||40.8543 -73.888|2344 ARTHUR AVENUE
Bay Plaza|Bay Plaza Mall|40.865 -73.828|200 BAYCHESTER AVENUE
Van Cortlandt Park||40.891 -73.894
Woodstock||40.817 -73.908
Orchard Beach||40.867 -73.793
`,
  'Staten Island': `
St. George Terminal|St. George Ferry Terminal|40.6435 -74.074|* FERRY TERMINAL DRIVE
Empire Outlets||40.645 -74.076|55 RICHMOND TERRACE
Staten Island Mall||40.582 -74.166|2655 RICHMOND AVENUE
College of Staten Island||40.602 -74.150|2800 VICTORY BOULEVARD
Snug Harbor||40.643 -74.102
`,
};
