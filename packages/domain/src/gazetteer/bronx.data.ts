// Model-labelled. Columns: name | aliases | NTA codes | centers. Indentation nests areas.
export const BRONX_TABLE = `
South Bronx|SoBro
  Mott Haven||BX39,BX34,BX63|40.810 -73.922,40.813 -73.927,40.810 -73.914
  Port Morris||BX39|40.803 -73.911,40.806 -73.928
  Melrose|The Hub|BX34,BX35|40.818 -73.917,40.823 -73.913
  Longwood|Foxhurst|BX33,BX27|40.818 -73.901,40.823 -73.894
  Hunts Point||BX27|40.814 -73.886
  Morrisania||BX35,BX01|40.829 -73.904
  Concourse|Concourse Village|BX63,BX14|40.827 -73.923,40.833 -73.917,40.821 -73.928
    Mount Eden||BX63,BX14,BX41|40.841 -73.914
  Highbridge||BX26|40.837 -73.926
  Claremont||BX01|40.839 -73.904
  Crotona Park East||BX75|40.834 -73.889
Tremont|Mount Hope|BX41,BX01|40.849 -73.904
East Tremont||BX17,BX01,BX06|40.846 -73.890
West Farms||BX08,BX17|40.840 -73.878
Morris Heights||BX36|40.850 -73.918
University Heights||BX36,BX30|40.858 -73.910
Fordham|Fordham Heights|BX40,BX05,BX30|40.861 -73.898,40.863 -73.892
Belmont|Bronx Little Italy|BX06|40.855 -73.887
Bronx Park||BX99|40.851 -73.878,40.863 -73.878
Bedford Park||BX05|40.871 -73.887
Norwood||BX43|40.878 -73.879
Kingsbridge||BX29,BX28|40.880 -73.904,40.885 -73.900
  Kingsbridge Heights||BX30,BX28|40.869 -73.900
Riverdale|Central Riverdale,Fieldston|BX22,BX29|40.887 -73.909,40.893 -73.900
  North Riverdale||BX22|40.905 -73.902
  Spuyten Duyvil||BX29|40.880 -73.917
Woodlawn|Woodlawn Heights|BX62|40.899 -73.868
Wakefield||BX62,BX44|40.897 -73.853
Williamsbridge|Olinville|BX44|40.880 -73.862
Eastchester||BX03|40.886 -73.829
Edenwald||BX03|40.887 -73.842
Baychester||BX03,BX31|40.873 -73.843
Co-op City||BX13|40.871 -73.828
Allerton||BX07,BX31|40.866 -73.864
Pelham Gardens||BX31|40.862 -73.843
Pelham Parkway|Bronxdale|BX49,BX07|40.856 -73.866
Morris Park|Indian Village|BX37,BX49|40.851 -73.853,40.851 -73.844
Van Nest||BX37|40.845 -73.866
Parkchester||BX46,BX59,BX08|40.836 -73.860
Westchester Square||BX37,BX59,BX52|40.840 -73.843
Castle Hill||BX09|40.820 -73.850
Unionport||BX59|40.831 -73.850
Soundview||BX55,BX09,BX08|40.826 -73.870,40.830 -73.877
Clason Point||BX09|40.812 -73.857
Pelham Bay|Country Club|BX10,BX52|40.848 -73.830
Throgs Neck|Throggs Neck|BX52|40.822 -73.820,40.824 -73.834
  Schuylerville||BX52|40.836 -73.830
City Island||BX10|40.847 -73.786
`;
