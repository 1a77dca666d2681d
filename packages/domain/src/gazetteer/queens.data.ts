// Model-labelled. Columns: name | aliases | NTA codes | centers. Indentation nests areas.
export const QUEENS_TABLE = `
Astoria||QN70,QN71,QN72,QN68|40.765 -73.920,40.759 -73.921,40.770 -73.928,40.762 -73.929,40.757 -73.914,40.757 -73.929
  Ditmars Steinway|Ditmars,Steinway|QN72|40.776 -73.910
  Astoria Heights||QN72,QN70|40.765 -73.899
Long Island City|LIC|QN31,QN68|40.748 -73.941,40.752 -73.946,40.743 -73.933,40.752 -73.927
  Hunters Point||QN31|40.744 -73.954
  Ravenswood|Queensbridge|QN68|40.760 -73.940
  Dutch Kills||QN68|40.755 -73.934
Sunnyside||QN31|40.744 -73.921,40.739 -73.922,40.745 -73.926
Woodside|Little Manila|QN63,QN50,QN31,QN70|40.745 -73.905,40.745 -73.897,40.753 -73.905
Jackson Heights||QN28,QN50|40.749 -73.890,40.750 -73.878,40.756 -73.883
East Elmhurst||QN27,QN28|40.762 -73.871,40.762 -73.886
Elmhurst||QN29,QN50|40.742 -73.882,40.736 -73.875,40.745 -73.875,40.739 -73.889
Corona||QN25,QN26|40.745 -73.860,40.749 -73.867,40.738 -73.857
  North Corona||QN26,QN27|40.756 -73.864
Flushing Meadows|Flushing Meadows Corona Park,Willets Point|QN99|40.750 -73.843
Flushing|Downtown Flushing,Flushing Chinatown|QN22,QN52,QN51|40.759 -73.830,40.753 -73.818,40.769 -73.826,40.750 -73.806
  Murray Hill (Queens)|Murray Hill|QN51,QN52|40.763 -73.811
  Queensboro Hill||QN62|40.743 -73.823
College Point||QN23|40.784 -73.844
Whitestone|Beechhurst,Malba|QN49,QN47,QN51|40.787 -73.812,40.779 -73.802
Auburndale||QN48,QN51,QN52|40.758 -73.792
Bayside||QN46|40.763 -73.771
  Bay Terrace||QN47|40.780 -73.778
  Oakland Gardens||QN42|40.742 -73.757
Douglaston-Little Neck
  Douglaston||QN45|40.763 -73.747
  Little Neck||QN45|40.770 -73.736
Fresh Meadows|Utopia|QN41,QN38,QN48|40.736 -73.785
  Hillcrest||QN38,QN06|40.724 -73.800
Kew Gardens Hills|KGH|QN37|40.726 -73.821
Pomonok||QN38,QN37|40.732 -73.809
Forest Hills||QN17|40.721 -73.844,40.712 -73.853,40.731 -73.850
Rego Park||QN18|40.728 -73.863
Kew Gardens||QN60|40.710 -73.830
Briarwood||QN35|40.710 -73.815
Maspeth||QN30,QN50,QN31|40.724 -73.900,40.728 -73.910
Middle Village||QN21|40.716 -73.880
Ridgewood||QN20|40.704 -73.904
Glendale||QN19|40.703 -73.880,40.707 -73.863
Woodhaven||QN53|40.691 -73.857
Richmond Hill||QN54|40.698 -73.832
  South Richmond Hill|Little Guyana|QN55,QN54|40.688 -73.823
Ozone Park||QN56,QN53,QN54,QN55|40.680 -73.850,40.682 -73.839
South Ozone Park||QN55|40.675 -73.815
Howard Beach|Lindenwood,Rockwood Park|QN57|40.660 -73.841
Jamaica||QN61|40.704 -73.798,40.709 -73.785,40.700 -73.808
  Jamaica Hills||QN35|40.712 -73.799
  Jamaica Estates||QN06|40.719 -73.782
  South Jamaica||QN01,QN76|40.690 -73.790,40.678 -73.792
  Rochdale|Rochdale Village|QN02|40.674 -73.773
Hollis|Holliswood|QN07,QN06|40.713 -73.763
St. Albans||QN08|40.691 -73.763
Queens Village||QN34|40.718 -73.741
Bellerose||QN43,QN44|40.730 -73.722
Glen Oaks||QN44|40.748 -73.712
Floral Park||QN44|40.736 -73.707
Cambria Heights||QN33|40.694 -73.737
Laurelton||QN66|40.676 -73.744
Springfield Gardens||QN03,QN66,QN08|40.665 -73.763,40.679 -73.757
Rosedale||QN05|40.661 -73.736
JFK Airport||QN98|40.646 -73.787,40.661 -73.795
LaGuardia Airport||QN98|40.773 -73.872
Broad Channel||QN10|40.606 -73.820
The Rockaways|Rockaways,Rockaway
  Far Rockaway|Bayswater|QN15|40.603 -73.753
  Arverne|Edgemere|QN12|40.592 -73.793
  Rockaway Beach||QN12,QN10|40.586 -73.815
  Rockaway Park||QN10|40.580 -73.837
  Belle Harbor|Neponsit|QN10|40.577 -73.850
  Breezy Point|Roxbury|QN10|40.560 -73.912
`;
